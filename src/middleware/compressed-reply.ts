import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

const SMALLEST_WORTH_IT = 1024;

/**
 * For a reply of a few kilobytes that holds no secret, since its length could leak one.
 * At this size one call to zlib costs less than setting up the stream that `compression` uses.
 */
export function endCompressed(request: Request, response: Response, text: string): void {
    response.vary('Accept-Encoding');
    if (text.length < SMALLEST_WORTH_IT || !request.acceptsEncodings('gzip')) return void response.end(text);
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync(text, { level: 3 }));
}
