import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { findProgram } from './programs';
import { temporaryFolder } from './server';
import { eventually, freePort } from './wait';

/** Runs the shipped site on loopback, with only its addresses and paths changed, and then `edit`. */
export async function startNginx({ upstream, certificate, edit = (site) => site }) {
    const folder = temporaryFolder();
    const [port, plainPort] = [await freePort(), await freePort()];
    const site = edit(readFileSync(join(__dirname, '..', '..', 'deploy', 'nginx.conf'), 'utf8'))
        .replace('server 127.0.0.1:8443', `server ${upstream}`)
        .replace('listen 80;', `listen 127.0.0.1:${plainPort};`)
        .replace('listen 443 ', `listen 127.0.0.1:${port} `)
        .replace(/\S+fullchain\.pem/, certificate.TLS_CERT)
        .replace(/\S+privkey\.pem/, certificate.TLS_KEY)
        .replace('/var/log/nginx', folder)
        .replaceAll('parts.example', 'localhost');
    const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`);
    const main = `daemon off; user ${userInfo().username}; pid nginx.pid; error_log stderr notice; events {}`;
    writeFileSync(join(folder, 'nginx.conf'), `${main} http { access_log off; ${scratch.join(' ')}\n${site} }`);

    const child = spawn(findProgram('nginx'), ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr']);
    const exited = once(child, 'close');
    let printed = '';
    child.stderr.on('data', (text) => (printed += text));
    await eventually(() => printed.includes('start worker process') || child.exitCode);
    if (child.exitCode) throw new Error(`nginx did not start:\n${printed}`);
    return {
        url: `https://localhost:${port}`,
        plainPort,
        accessLog: () => readFileSync(join(folder, 'spare-parts.log'), 'utf8'),
        stop: async () => {
            child.kill();
            await exited;
            rmSync(folder, { recursive: true });
        }
    };
}
