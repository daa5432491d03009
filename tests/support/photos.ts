import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { succeeded } from './client';

export function plainImage(width = 64, height = 48, background = 'teal') {
    return sharp({ create: { width, height, channels: 4, background } });
}

export async function uploadPhoto(user) {
    return (await succeeded(user.upload(await plainImage().jpeg().toBuffer()))).url;
}

/** The files on disk that belong to the photo at this address. */
export function filesOfPhoto(server, url) {
    const folder = join(server.settings.DATA_DIR, 'media');
    const id = url.split('/').pop();
    return existsSync(folder) ? readdirSync(folder, { recursive: true }).filter((name) => name.includes(id)) : [];
}
