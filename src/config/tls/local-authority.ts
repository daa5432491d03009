import 'reflect-metadata';
import { createPrivateKey, KeyObject, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
    GeneralName,
    GeneralSubtree,
    GeneralSubtrees,
    id_ce_nameConstraints,
    NameConstraints
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { DAY } from '@contract/durations';
import { PRIVATE_RANGES } from '../addresses';

const AUTHORITY_DAYS = 20 * 365;
const CERTIFICATE_DAYS = 365;
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

const forServersOnly = (): x509.Extension => new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);
const newKeys = (): Promise<webcrypto.CryptoKeyPair> =>
    webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

/** Starts a day ago, for phones whose clock is behind. */
function validFor(days: number): { notBefore: Date; notAfter: Date } {
    return { notBefore: new Date(Date.now() - DAY), notAfter: new Date(Date.now() + days * DAY) };
}

/** A key and its certificate share one text, so that they are stored and replaced together. */
function bundle(key: webcrypto.CryptoKey, certificate: x509.X509Certificate): string {
    return `${certificate.toString('pem')}\n${String(KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' }))}`;
}

/** Someone who trusts this authority and then loses its key has exposed no public site. */
function privateNamesOnly(): x509.Extension {
    const names = [{ dNSName: 'localhost' }, ...PRIVATE_RANGES.map((range) => ({ iPAddress: range }))];
    const subtrees = names.map((name) => new GeneralSubtree({ base: new GeneralName(name) }));
    const constraints = new NameConstraints({ permittedSubtrees: new GeneralSubtrees(subtrees) });
    return new x509.Extension(id_ce_nameConstraints, true, AsnConvert.serialize(constraints));
}

export async function createAuthority(): Promise<string> {
    const keys = await newKeys();
    const certificate = await x509.X509CertificateGenerator.createSelfSigned({
        name: 'CN=Spare Parts Marketplace local CA',
        keys,
        signingAlgorithm: ALGORITHM,
        ...validFor(AUTHORITY_DAYS),
        extensions: [
            new x509.BasicConstraintsExtension(true, 0, true),
            new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
            await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
            forServersOnly(),
            privateNamesOnly()
        ]
    });
    return bundle(keys.privateKey, certificate);
}

/** iOS takes a certificate only with alternative names, `serverAuth` and at most 825 days. */
export async function issueCertificate(authority: string, names: string[]): Promise<string> {
    const issuer = new x509.X509Certificate(x509.PemConverter.decodeFirst(authority));
    const issuerKey = createPrivateKey(authority).export({ type: 'pkcs8', format: 'der' });
    const keys = await newKeys();
    const certificate = await x509.X509CertificateGenerator.create({
        subject: 'CN=Spare Parts Marketplace trial',
        issuer: issuer.subjectName,
        publicKey: keys.publicKey,
        signingKey: await webcrypto.subtle.importKey('pkcs8', issuerKey, ALGORITHM, false, ['sign']),
        signingAlgorithm: ALGORITHM,
        ...validFor(CERTIFICATE_DAYS),
        extensions: [
            new x509.BasicConstraintsExtension(false, undefined, true),
            new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
            await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
            forServersOnly(),
            new x509.SubjectAlternativeNameExtension(
                names.map((value) => ({ type: isIP(value) ? 'ip' : 'dns', value }) as const)
            )
        ]
    });
    return bundle(keys.privateKey, certificate);
}
