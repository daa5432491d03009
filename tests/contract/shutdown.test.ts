import { once } from 'node:events';
import { handshake, openTls } from '../support/certificates';
import { signIn } from '../support/market';
import { exchange, requestText } from '../support/raw-http';
import { startServer } from '../support/server';
import { stopsAfterEach } from '../support/teardown';
import { eventually } from '../support/wait';

const started = stopsAfterEach();

test('SIGTERM finishes the call in flight, takes no new one, and lets sockets reconnect', async () => {
    const server = await started(startServer());
    const user = await signIn(server);
    const socketClosed = once((await user.connect()).socket, 'disconnect');
    const body = JSON.stringify({ name: 'Sample' });
    const headers = {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'application/json',
        'Content-Length': body.length
    };
    const inFlight = await openTls(server);
    inFlight.write(requestText('PATCH /me', { ...headers, Connection: 'keep-alive', Expect: '100-continue' }));
    await once(inFlight, 'data');

    const exited = once(server.child, 'exit');
    server.child.kill('SIGTERM');
    await eventually(() =>
        handshake(server).then(
            () => false,
            ({ code }) => code === 'ECONNREFUSED'
        )
    );
    expect(await exchange(inFlight, body)).toMatch(/^HTTP\/1.1 200[^]*"name":"Sample"/);
    // A client reconnects by itself after this reason, and not after "io server disconnect".
    expect(await socketClosed).toContain('transport close');
    expect(await exited).toEqual([0, null]);
});
