import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { findProgram } from './programs';
import { eventually, freePort } from './wait';

/** A Redis of its own on loopback, which keeps nothing on disk. With `certificate` it speaks only TLS. */
export async function startRedis({ certificate = undefined } = {}) {
    const port = String(await freePort());
    const listening = certificate
        ? {
              port: '0',
              'tls-port': port,
              'tls-cert-file': certificate.TLS_CERT,
              'tls-key-file': certificate.TLS_KEY,
              'tls-auth-clients': 'no'
          }
        : { port };
    const words = Object.entries({ bind: '127.0.0.1', save: '', dir: tmpdir(), ...listening }).flatMap(
        ([name, value]) => [`--${name}`, value]
    );
    let child, exited;
    const start = async () => {
        let printed = '';
        child = spawn(findProgram('redis-server'), words);
        exited = once(child, 'close');
        child.stdout.on('data', (text) => (printed += text));
        await eventually(() => printed.includes('Ready to accept connections'));
    };
    await start();
    return {
        url: `${certificate ? 'rediss' : 'redis'}://127.0.0.1:${port}`,
        start,
        /** Keeps its connections open and answers nothing. */
        freeze: () => child.kill('SIGSTOP'),
        thaw: () => child.kill('SIGCONT'),
        stop: async () => {
            child.kill('SIGKILL');
            await exited;
        }
    };
}
