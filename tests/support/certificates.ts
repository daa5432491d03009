import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { temporaryFolder } from './server';

const openssl = (...words) => execFileSync('openssl', words, { stdio: 'pipe' });

/** Makes certificates with OpenSSL, in a folder that `remove` deletes. */
export function certificateMaker() {
    const root = temporaryFolder();
    /** Self-signed unless `issuer` is given. Gives the files' paths as the settings that name them. */
    const make = ({ names = 'DNS:localhost,IP:127.0.0.1', days = 90, rsaBits = 0, issuer = undefined } = {}) => {
        const folder = mkdtempSync(join(root, 'certificate-'));
        const [TLS_CERT, TLS_KEY, request, extensions] = ['cert', 'key', 'csr', 'ext'].map((name) =>
            join(folder, name)
        );
        const keyType = rsaBits ? [`rsa:${rsaBits}`] : ['ec', '-pkeyopt', 'ec_paramgen_curve:P-256'];
        writeFileSync(extensions, `subjectAltName=${names}`);
        openssl(
            'req',
            '-new',
            '-newkey',
            ...keyType,
            '-nodes',
            '-subj',
            '/CN=Test',
            '-keyout',
            TLS_KEY,
            '-out',
            request
        );
        const signer = issuer ? ['-CA', issuer, '-CAkey', issuer] : ['-signkey', TLS_KEY];
        openssl(
            'x509',
            '-req',
            '-in',
            request,
            ...signer,
            '-days',
            String(days),
            '-extfile',
            extensions,
            '-out',
            TLS_CERT
        );
        return { TLS_CERT, TLS_KEY };
    };
    return { make, remove: () => rmSync(root, { recursive: true }) };
}

export function pemOf({ TLS_CERT, TLS_KEY }) {
    return { cert: readFileSync(TLS_CERT, 'utf8'), key: readFileSync(TLS_KEY, 'utf8') };
}

export function portOf(server) {
    return Number(new URL(server.url).port);
}

export async function openTls(server, options = {}) {
    const socket = connect({ host: '127.0.0.1', port: portOf(server), ca: server.ca, ...options });
    await once(socket, 'secureConnect');
    return socket.on('error', () => undefined);
}

export async function handshake(server, options = {}) {
    const socket = await openTls(server, options);
    const agreed = { protocol: socket.getProtocol(), certificate: socket.getPeerX509Certificate() };
    socket.destroy();
    return agreed;
}

/** The protocols and ciphers that sslscan finds, and its whole report. */
export function scanTls(server) {
    const report = execFileSync(
        'sslscan',
        ['--no-colour', '--no-groups', '--sni-name=localhost', `127.0.0.1:${portOf(server)}`],
        { encoding: 'utf8' }
    );
    const all = (pattern) => [...report.matchAll(pattern)].map(([, found]) => found);
    const ciphers = all(/^(?:Preferred|Accepted) +\S+ +\d+ bits +(\S+)/gm);
    return {
        report,
        ciphers,
        protocols: all(/^((?:SSL|TLS)v[\d.]+) +enabled/gm),
        weakCiphers: ciphers.filter((name) => !/^(?:TLS_|ECDHE-).*(?:GCM|CHACHA20)/.test(name))
    };
}
