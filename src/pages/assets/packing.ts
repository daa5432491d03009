import { brotliCompressSync, gzipSync } from 'node:zlib';

export interface PackedForm {
    encoding: 'br' | 'gzip';
    extension: string;
    bytes: Buffer;
}

/** A static file compressed as far as it will go, the smallest form first. None if its format is compressed already. */
export function packedFormsOf(name: string, content: Buffer): PackedForm[] {
    if (!/\.(?:js|css|svg|ttf|ico)$/.test(name)) return [];
    return [
        { encoding: 'br', extension: '.br', bytes: brotliCompressSync(content) },
        { encoding: 'gzip', extension: '.gz', bytes: gzipSync(content, { level: 9 }) }
    ];
}
