import type { Request, RequestHandler, Response } from 'express';
import { endCompressed } from '../../middleware/compressed-reply';
import { renderSitemap, renderSitemapIndex } from '../../pages/sitemap';
import type { Context } from '../../services/context';
import { countSitemapFiles, listSitemapEntries } from '../../services/listing/listing-sitemap.service';
import { found, Refusal } from '../../services/refusal';
import { originOf } from './site';

const FIXED_PAGES = ['/', '/parts', '/privacy', '/data-deletion'];

function sendXml(request: Request, response: Response, xml: string): Promise<void> {
    return endCompressed(request, response.set('Cache-Control', 'no-cache').type('xml'), xml);
}

async function sitemapFile(context: Context, origin: string, number: number): Promise<string> {
    const listings = found(await listSitemapEntries(context, number));
    return renderSitemap(origin, [
        ...(number === 1 ? FIXED_PAGES.map((path) => ({ path })) : []),
        ...listings.map(({ id, updatedAt }) => ({ path: `/parts/${id}`, updatedAt }))
    ]);
}

/** The one file while the market fits in it, and an index of files after that. */
export function serveSitemap(context: Context): RequestHandler {
    return async (request, response) => {
        const origin = originOf(context, request);
        const files = await countSitemapFiles(context);
        const xml = files > 1 ? renderSitemapIndex(origin, files) : await sitemapFile(context, origin, 1);
        await sendXml(request, response, xml);
    };
}

export function serveSitemapFile(context: Context): RequestHandler {
    return async (request, response) => {
        const number = String(request.params.number);
        if (!/^[1-9]\d{0,4}$/.test(number)) throw new Refusal('not_found');
        await sendXml(request, response, await sitemapFile(context, originOf(context, request), Number(number)));
    };
}

export function serveRobots(context: Context): RequestHandler {
    return (request, response) => {
        const closed = ['/my/', '/app/', '/parts?q='].map((path) => `Disallow: ${path}`);
        const lines = ['User-agent: *', ...closed, `Sitemap: ${originOf(context, request)}/sitemap.xml`, ''];
        response.type('text').end(lines.join('\n'));
    };
}
