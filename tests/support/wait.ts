import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Tries until the check neither throws nor gives false, null or undefined, and returns what it gave. */
export async function eventually<Value>(
    check: () => Value | Promise<Value>,
    timeoutMs = 20_000
): Promise<NonNullable<Value>> {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            const value = await check();
            if (value != null && value !== false) return value;
            throw new Error(`Still not true after ${timeoutMs} ms: ${String(check)}`);
        } catch (error) {
            if (Date.now() > deadline) throw error;
        }
        await sleep(25);
    }
}

export async function freePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await new Promise((resolve) => server.close(resolve));
    return port;
}
