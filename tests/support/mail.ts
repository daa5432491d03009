import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback. Options are smtp-server's. It refuses addresses that start with "gone". */
export async function startMailServer(options = {}) {
    const mails = [];
    const server = new SMTPServer({
        authOptional: true,
        disableReverseLookup: true,
        closeTimeout: 100,
        logger: false,
        onAuth: ({ username, password }, _session, done) => done(null, { user: `${username}:${password}` }),
        onRcptTo: ({ address }, _session, done) =>
            done(address.startsWith('gone') ? new Error(`No ${address} here`) : null),
        onData: async (stream, { envelope, secure, user }, done) => {
            mails.push({
                from: envelope.mailFrom.address,
                to: envelope.rcptTo[0].address,
                secure,
                user,
                source: await text(stream)
            });
            done();
        },
        ...options
    }).on('error', () => undefined);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        host: `127.0.0.1:${server.server.address().port}`,
        mails,
        stop: () => new Promise((resolve) => server.close(resolve))
    };
}
