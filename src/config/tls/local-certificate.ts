import { X509Certificate } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@contract/durations';
import { lanAddressesOf, OWN_NAMES } from '../addresses';
import { readOrCreateSecret } from '../secrets';
import { coversName, type Credentials } from './credentials';
import { createAuthority, issueCertificate } from './local-authority';

const RENEW_DAYS_AHEAD = 30;

export function authorityPathIn(dataDir: string): string {
    return join(dataDir, 'tls', 'ca.pem');
}

/**
 * Keeps the certificate from start to start, so that a browser's exception for it lasts. Issues another when it
 * nears its end or the machine has a new address.
 */
export async function loadLocalCertificate(dataDir: string, host: string): Promise<Credentials> {
    const names = [...OWN_NAMES, ...lanAddressesOf(host)];
    const authority = await readOrCreateSecret(join(dataDir, 'tls', 'ca.key'), createAuthority);
    const authorityCertificate = new X509Certificate(authority);
    const published = (): string => authorityCertificate.toString();
    await readOrRenew(authorityPathIn(dataDir), published, (text) => text === published());
    const bundle = await readOrRenew(
        join(dataDir, 'tls', 'server.key'),
        () => issueCertificate(authority, names),
        (text) => {
            const certificate = new X509Certificate(text);
            return (
                certificate.verify(authorityCertificate.publicKey) &&
                Date.parse(certificate.validTo) > Date.now() + RENEW_DAYS_AHEAD * DAY &&
                names.every((name) => coversName(certificate, name))
            );
        }
    );
    return { cert: bundle, key: bundle };
}

async function readOrRenew(
    path: string,
    create: () => Promise<string> | string,
    isGood: (text: string) => boolean
): Promise<string> {
    const stored = await readOrCreateSecret(path, create);
    if (isGood(stored)) return stored;
    await rm(path, { force: true });
    return readOrCreateSecret(path, create);
}
