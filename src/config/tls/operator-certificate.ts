import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { withoutBrackets } from '../addresses';
import { StartupError } from '../startup-error';
import { coversName, tlsOptionsFor, type Credentials } from './credentials';

const LEAST_RSA_BITS = 2048;

async function orRefuse<Value>(problem: string, attempt: () => Value | Promise<Value>): Promise<Value> {
    try {
        return await attempt();
    } catch (error) {
        throw new StartupError(`${problem} (${(error as Error).message})`);
    }
}

/** Refuses what phones would refuse, so that the operator hears of it before his users do. */
export async function loadOperatorCertificate(
    certPath: string,
    keyPath: string,
    publicUrl?: string
): Promise<Credentials> {
    const cert = await orRefuse('TLS_CERT: cannot be read', () => readFile(certPath, 'utf8'));
    const key = await orRefuse('TLS_KEY: cannot be read', () => readFile(keyPath, 'utf8'));
    const certificate = await orRefuse('TLS_CERT: is not a PEM certificate', () => new X509Certificate(cert));
    const privateKey = await orRefuse('TLS_KEY: is not a PEM key without a passphrase', () => createPrivateKey(key));
    const { validFrom, validTo } = certificate;
    const name = publicUrl && withoutBrackets(new URL(publicUrl).hostname);

    if (!certificate.checkPrivateKey(privateKey)) throw new StartupError('TLS_KEY: is not the key of TLS_CERT');
    if ((privateKey.asymmetricKeyDetails?.modulusLength ?? Infinity) < LEAST_RSA_BITS)
        throw new StartupError(`TLS_KEY: an RSA key needs at least ${LEAST_RSA_BITS} bits`);
    if (Date.parse(validTo) < Date.now()) throw new StartupError(`TLS_CERT: expired on ${validTo}`);
    if (Date.parse(validFrom) > Date.now()) throw new StartupError(`TLS_CERT: is not valid until ${validFrom}`);
    if (name && !coversName(certificate, name))
        throw new StartupError(`TLS_CERT: does not cover ${name}, the name in PUBLIC_URL`);
    await orRefuse('TLS_CERT: its chain cannot be used', () => createSecureContext(tlsOptionsFor({ cert, key })));
    return { cert, key };
}
