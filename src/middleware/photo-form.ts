import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { limits } from '@contract/limits';
import { Refusal } from '../services/refusal';

/** A browser without JavaScript cannot shrink a photo, so the website's forms take it as the camera made it. */
export const CAMERA_PHOTO_BYTES = 20 * 1024 * 1024;

const TEXT_BOUNDS = { fieldSize: limits.jsonBytes, fields: 40, parts: 60, fieldNestingDepth: 0 };

export interface PhotoField {
    name: string;
    count: number;
    /** The most for each photo. */
    bytes: number;
}

function refusalOf(error: unknown, { name, count }: PhotoField): Refusal {
    const { code, field }: Partial<MulterError> = error instanceof MulterError ? error : {};
    if (code === 'LIMIT_FILE_SIZE') return new Refusal('photo_too_large');
    if (code === 'LIMIT_FIELD_VALUE') return new Refusal('too_large');
    if (code !== 'LIMIT_UNEXPECTED_FILE') return new Refusal('malformed_request');
    return new Refusal('invalid_input', { fields: { [name]: field === name ? `too_many:${count}` : 'required' } });
}

/**
 * Reads a multipart form: gives its photos and leaves its text fields in `request.body`. After a refusal the body
 * holds the fields that came before the refused photo, so a form should put its file input last.
 */
export async function readPhotoForm(request: Request, response: Response, field: PhotoField): Promise<Buffer[]> {
    const read = promisify(
        multer({ limits: { ...TEXT_BOUNDS, fileSize: field.bytes } }).array(field.name, field.count)
    );
    await read(request, response).catch((error: unknown) => {
        throw refusalOf(error, field);
    });
    return Array.isArray(request.files) ? request.files.map(({ buffer }) => buffer) : [];
}

const readDroppingFiles = promisify(
    multer({ limits: TEXT_BOUNDS, fileFilter: (_request, _file, keep) => keep(null, false) }).any()
);

/** For a form that was refused: leaves as much of its text as can be read in `request.body`, and keeps no photo. */
export async function readTextAlone(request: Request, response: Response): Promise<void> {
    if (request.body === undefined) await readDroppingFiles(request, response).catch(() => undefined);
}
