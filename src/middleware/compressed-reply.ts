import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

const SMALLEST_WORTH_IT = 1024;
// Under this length, handing the work to another thread costs more than doing it.
const SHORTEST_FOR_A_THREAD = 16_000;
// Half of zlib's usual working memory and output buffer, which is plenty for replies of this size.
const QUICK = { level: 3, windowBits: 14, memLevel: 7, chunkSize: 8192 };
const gzipAside = promisify(gzip);

/** For a reply that holds no secret, since its length could leak one. */
export async function endCompressed(request: Request, response: Response, text: string): Promise<void> {
    response.vary('Accept-Encoding');
    if (text.length < SMALLEST_WORTH_IT || !request.acceptsEncodings('gzip')) return void response.end(text);
    const bytes = text.length < SHORTEST_FOR_A_THREAD ? gzipSync(text, QUICK) : await gzipAside(text, QUICK);
    response.setHeader('Content-Encoding', 'gzip').end(bytes);
}
