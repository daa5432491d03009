import type { Request, Response } from 'express';
import { limits } from '@contract/limits';
import { CAMERA_PHOTO_BYTES } from './photo-form';
import { Refusal } from '../services/refusal';

/** Above the largest form of photos. Each route has a tighter limit, but its parser reads on to the end to refuse politely. */
const MOST_BYTES = (limits.photosPerRecord + 1) * CAMERA_PHOTO_BYTES;
const CHECK_EVERY_MS = 50;

export function cutOffHugeBody({ headers, socket }: Request, response: Response): void {
    if (Number(headers['content-length']) > MOST_BYTES) {
        response.setHeader('Connection', 'close');
        throw new Refusal('too_large');
    }
    if (!headers['transfer-encoding']) return;
    // A body of unstated length is measured at the socket: listening for its data would take it from the parser.
    const ceiling = socket.bytesRead + MOST_BYTES;
    const check = setInterval(() => {
        if (response.req.complete || socket.destroyed) clearInterval(check);
        else if (socket.bytesRead > ceiling) socket.destroy();
    }, CHECK_EVERY_MS);
}
