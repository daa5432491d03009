import { createHmac, createSecretKey, randomBytes, randomUUID, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Servers that share a folder and start together all end up with the first one's file, whole. */
export async function readOrCreateSecret(path: string, create: () => Promise<string> | string): Promise<string> {
    if (!existsSync(path)) {
        const draft = `${path}.${randomUUID()}`;
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await writeFile(draft, await create(), { mode: 0o600, flush: true });
        await link(draft, path).catch((error: NodeJS.ErrnoException) => {
            if (error.code !== 'EEXIST') throw error;
        });
        await rm(draft);
    }
    return readFile(path, 'utf8');
}

export async function loadSigningKey(dataDir: string): Promise<KeyObject> {
    const secret = await readOrCreateSecret(join(dataDir, 'secrets', 'signing.key'), () =>
        randomBytes(32).toString('hex')
    );
    return createSecretKey(secret, 'hex');
}

/** `purpose` keeps a hash made for one use from passing as another's. */
export function keyedHash(key: KeyObject, purpose: string, text: string): Buffer {
    return createHmac('sha256', key).update(`${purpose}\n${text}`).digest();
}
