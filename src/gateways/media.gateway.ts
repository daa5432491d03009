import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from '../config/settings';

const sizes = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof sizes)[number];
export type PhotoFiles = Record<PhotoSize, Buffer>;

// Ids are random, so their first two characters spread the files evenly over 256 folders.
const folderOf = ({ DATA_DIR }: Settings, id: string): string => join(DATA_DIR, 'media', id.slice(0, 2));
const fileOf = (settings: Settings, id: string, size: PhotoSize): string =>
    join(folderOf(settings, id), `${id}.${size}.jpg`);

/** A new file outlives a power cut only once the folder that names it is on disk too. */
async function syncFolder(folder: string): Promise<void> {
    if (process.platform === 'win32') return;
    const handle = await open(folder, 'r');
    await handle.sync().finally(() => handle.close());
}

export async function writePhotoFiles(settings: Settings, id: string, files: PhotoFiles): Promise<void> {
    const folder = folderOf(settings, id);
    const madeFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
    await Promise.all(
        sizes.map((size) => writeFile(fileOf(settings, id, size), files[size], { mode: 0o600, flush: true }))
    );
    await Promise.all([folder, ...(madeFolder ? [dirname(folder), settings.DATA_DIR] : [])].map(syncFolder));
}

export async function readPhotoFile(settings: Settings, id: string, size: PhotoSize): Promise<Buffer | null> {
    try {
        return await readFile(fileOf(settings, id, size));
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
    }
}

export async function removePhotoFiles(settings: Settings, id: string): Promise<void> {
    await Promise.all(sizes.map((size) => rm(fileOf(settings, id, size), { force: true })));
}
