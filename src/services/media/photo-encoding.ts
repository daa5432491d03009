import sharp, { type Sharp } from 'sharp';
import { limits } from '@contract/limits';
import type { PhotoFiles } from '../../gateways/media.gateway';
import { Refusal } from '../refusal';

const THUMBNAIL_EDGE = 400;
// How JPEG, PNG and WebP begin, in hex. Checked first, so that sharp's other decoders never see a stranger's bytes.
const ACCEPTED_START = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// No image is read twice, so sharp's cache would only hold memory.
sharp.cache(false);

function jpegWithin(image: Sharp, edge: number, quality: number): Promise<Buffer> {
    return image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality }).toBuffer();
}

/** Upright JPEGs without metadata, which sharp drops unless asked to keep it. */
export async function encodePhoto(upload: Buffer): Promise<PhotoFiles> {
    if (!ACCEPTED_START.test(upload.toString('hex', 0, 12))) throw new Refusal('photo_type');
    try {
        // Some phones' cameras write JPEGs that decode well but raise a warning.
        const image = sharp(upload, { limitInputPixels: limits.photo.pixels, failOn: 'error' });
        const full = await jpegWithin(image.autoOrient().flatten({ background: 'white' }), limits.photo.longEdge, 80);
        return { full, thumbnail: await jpegWithin(sharp(full), THUMBNAIL_EDGE, 65) };
    } catch (error) {
        throw new Refusal(
            (error as Error).message.includes('exceeds pixel limit') ? 'photo_too_large' : 'photo_broken'
        );
    }
}
