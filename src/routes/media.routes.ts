import type { Express } from 'express';
import { thumbnailOf } from '@contract/media';
import { servePhoto, uploadPhoto } from '../controllers/media.controller';
import type { Context } from '../services/context';
import { photoUrlOf } from '../services/media/photo-url';

export function mountMedia(app: Express, context: Context): void {
    const photo = photoUrlOf(':id');
    app.post('/media', uploadPhoto(context));
    app.get(photo, servePhoto(context, 'full'));
    app.get(thumbnailOf(photo), servePhoto(context, 'thumbnail'));
}
