import { extname } from 'node:path';
import type { RequestHandler } from 'express';
import type { Assets } from '../../pages/assets/assets';
import { found } from '../../services/refusal';

export const KEPT_FOR_GOOD = 'public, max-age=31536000, immutable';

export function serveStatic(assets: Assets): RequestHandler {
    return (request, response) => {
        const { plain, packed } = found(assets.fileAt(request.path));
        const form = packed.find(({ encoding }) => request.acceptsEncodings(encoding));
        if (form) response.setHeader('Content-Encoding', form.encoding);
        response.set('Cache-Control', KEPT_FOR_GOOD).vary('Accept-Encoding').type(extname(request.path));
        response.end(form?.bytes ?? plain);
    };
}
