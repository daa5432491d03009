import type { RequestHandler } from 'express';
import { recordId } from '@contract/input/fields';
import { limits } from '@contract/limits';
import { readPhotoFile, type PhotoSize } from '../gateways/media.gateway';
import { identifyCaller } from '../middleware/session.middleware';
import type { Context } from '../services/context';
import { readPhotoForm } from '../middleware/photo-form';
import { maySeePhoto } from '../services/media/photo-read.service';
import { storePhoto } from '../services/media/photo-write.service';
import { found, Refusal } from '../services/refusal';

export function uploadPhoto(context: Context): RequestHandler {
    return async (request, response) => {
        const caller = await identifyCaller(context, request);
        if (!caller) throw new Refusal('signed_out');
        const [bytes] = await readPhotoForm(request, response, { name: 'file', count: 1, bytes: limits.photo.bytes });
        if (!bytes) throw new Refusal('invalid_input', { fields: { file: 'required' } });
        const photo = await storePhoto(context, caller.userId, bytes);
        response.status(201).set('Cache-Control', 'no-store').json(photo);
    };
}

export function servePhoto(context: Context, size: PhotoSize): RequestHandler {
    return async (request, response) => {
        const id = found(recordId.safeParse(request.params.id).data);
        const caller = await identifyCaller(context, request);
        if (!(await maySeePhoto(context.db, id, caller?.userId ?? null))) {
            // A 401 tells the app to renew its token. Neither answer says whether the photo exists.
            throw new Refusal(!caller && request.headers.authorization ? 'signed_out' : 'not_found');
        }
        // A photo never changes, but who may see it does: caches keep it and ask each time.
        const headers = { 'Cache-Control': 'private, no-cache', ETag: `"${id}.${size}"` };
        // Not `request.fresh`, which says no to every `fetch` that sets If-None-Match itself.
        if (request.get('If-None-Match')?.includes(headers.ETag)) return void response.status(304).set(headers).end();
        const bytes = found(await readPhotoFile(context.settings, id, size));
        response.set(headers).type('jpeg').send(bytes);
    };
}
