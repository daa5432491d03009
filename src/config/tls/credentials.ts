import { constants, type X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import type { SecureContextOptions } from 'node:tls';

/** Both are PEM text. */
export interface Credentials {
    cert: string;
    key: string;
}

/** Mozilla's intermediate ciphers, less its optional DHE ones. */
const CIPHERS = [
    'TLS_AES_128_GCM_SHA256',
    'TLS_AES_256_GCM_SHA384',
    'TLS_CHACHA20_POLY1305_SHA256',
    'ECDHE-ECDSA-AES128-GCM-SHA256',
    'ECDHE-RSA-AES128-GCM-SHA256',
    'ECDHE-ECDSA-AES256-GCM-SHA384',
    'ECDHE-RSA-AES256-GCM-SHA384',
    'ECDHE-ECDSA-CHACHA20-POLY1305',
    'ECDHE-RSA-CHACHA20-POLY1305'
];

export function tlsOptionsFor(credentials: Credentials): SecureContextOptions {
    return {
        ...credentials,
        minVersion: 'TLSv1.2',
        ciphers: CIPHERS.join(':'),
        ecdhCurve: 'X25519:prime256v1:secp384r1',
        // All of them are strong, and a cheap phone knows best whether it has hardware for AES.
        honorCipherOrder: false,
        secureOptions: constants.SSL_OP_NO_RENEGOTIATION
    };
}

/** As a browser judges it: by the alternative names alone. */
export function coversName(certificate: X509Certificate, name: string): boolean {
    return Boolean(isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name, { subject: 'never' }));
}
