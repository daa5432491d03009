import { networkInterfaces } from 'node:os';
import { lanAddressesOf } from '../addresses';
import { readSettings } from '../settings';
import { servesLocalProxy } from '../settings-rules';

jest.mock('node:os', () => ({ ...jest.requireActual('node:os'), networkInterfaces: jest.fn() }));

// Reading settings opens no connection, so no address here is ever contacted.
const RELAY_SECRET = `whsec_${Buffer.alloc(24, 7).toString('base64')}`;
const deployment = {
    PUBLIC_URL: 'https://parts.example',
    DATABASE_URL: 'postgres://app@localhost/parts',
    TLS_CERT: 'cert.pem',
    TLS_KEY: 'key.pem',
    SMS_RELAY_URL: 'https://relay.example/sms',
    RELAY_SECRET
};
const noCertificate = { TLS_CERT: '', TLS_KEY: '' };

const unsafeAnywhere = [
    ['DATABASE_URL', 'postgres://app:hunter2@db.example/parts'],
    ...['disable', 'allow', 'prefer', 'require', 'verify-ca', 'no-verify', 'verify-full&sslmode=disable'].map(
        (mode) => ['DATABASE_URL', `postgres://app:hunter2@db.example/parts?sslmode=${mode}`]
    ),
    ['DATABASE_URL', 'postgres://app:hunter2@localhost/parts?host=db.example'],
    ['DATABASE_URL', 'postgres://app:hunter2@127.0.0.1.db.example/parts'],
    ['DATABASE_URL', 'postgres://app:hunter2@192.0.2.7/parts?ssl=true'],
    ['REDIS_URL', 'redis://:hunter2@cache.example'],
    ['REDIS_URL', 'redis://localhost:hunter2@cache.example'],
    ['REDIS_URL', 'cache.example:6379'],
    ['SMTP_URL', 'smtp://app:hunter2@mail.example'],
    ['SMTP_URL', 'smtp://mail.example?requireTLS=false'],
    ['SMTP_URL', 'smtps://mail.example?tls.rejectUnauthorized=false'],
    ['SMS_RELAY_URL', 'http://relay.example/sms?key=hunter2'],
    ['SMS_RELAY_URL', 'http://localhost.relay.example/sms'],
    ['PUSH_RELAY_URL', 'http://192.0.2.7/push'],
    ['PUBLIC_URL', 'http://parts.example'],
    ['PUBLIC_URL', 'https://parts.example/shop'],
    ['RELAY_SECRET', 'hunter2'],
    ['RELAY_SECRET', 'whsec_c2hvcnQ='],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['NODE_TLS_REJECT_UNAUTHORIZED', '0'],
    ['SMS_COUNTRIES', 'Egypt'],
    ['PORT', 'eighty']
];

test.each(unsafeAnywhere)(
    '%s=%s is refused by name, in a trial and a deployment, without quoting it',
    (name, value) => {
        for (const base of [{ RELAY_SECRET }, deployment]) {
            const read = () => readSettings({ ...base, [name]: value });
            expect(read).toThrow(new RegExp(`^${name}: `));
            expect(read).not.toThrow('hunter2');
        }
    }
);

test.each([
    ['DATABASE_URL', 'postgres://app@db.example/parts?sslmode=verify-full'],
    ['DATABASE_URL', 'postgres://app@127.0.0.1:5433/parts'],
    ['DATABASE_URL', 'postgres://app@[::1]/parts'],
    ['DATABASE_URL', 'postgres://app@/parts?host=/run/postgresql'],
    ['REDIS_URL', 'rediss://cache.example'],
    ['REDIS_URL', 'redis://[::1]:6379'],
    ['REDIS_URL', 'unix:///run/redis/redis.sock'],
    ['SMTP_URL', 'smtps://app:secret@mail.example'],
    ['SMTP_URL', 'smtp://mail.example:587?requireTLS=true'],
    ['SMTP_URL', 'smtp://localhost:25'],
    ['PUSH_RELAY_URL', 'http://127.0.0.1:9000/push'],
    ['PUBLIC_URL', 'https://parts.example:8443/'],
    ['TRUSTED_PROXIES', '10.0.0.0/24, ::1']
])('%s=%s is accepted', (name, value) => {
    expect(readSettings({ ...deployment, [name]: value })[name]).toBeDefined();
});

test.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL'],
    [{ SMS_RELAY_URL: '' }, 'SMS_RELAY_URL or SMTP_URL'],
    [{ RELAY_SECRET: '' }, 'RELAY_SECRET'],
    [{ TLS_KEY: '' }, 'TLS_KEY'],
    [noCertificate, 'TLS_CERT'],
    [{ ...noCertificate, TRUSTED_PROXIES: '192.0.2.7' }, 'TLS_CERT'],
    [{ ...noCertificate, TRUSTED_PROXIES: '127.0.0.1', HOST: '0.0.0.0' }, 'TLS_CERT'],
    [{ ...noCertificate, TRUSTED_PROXIES: '10.0.0.0/8', HOST: '10.0.0.2' }, 'TLS_CERT'],
    [{ HOST: '/run/parts.sock', TRUSTED_PROXIES: '127.0.0.1' }, 'TRUSTED_PROXIES']
])('a deployment with %j is refused for %s', (change, name) => {
    expect(() => readSettings({ ...deployment, ...change })).toThrow(name);
});

test.each([
    [{}, false],
    [{ TRUSTED_PROXIES: '127.0.0.1' }, true],
    [{ TRUSTED_PROXIES: 'unix', HOST: '/run/parts.sock' }, true],
    [{ TRUSTED_PROXIES: '127.0.0.1', HOST: '0.0.0.0' }, false],
    [{ TRUSTED_PROXIES: '192.0.2.7' }, false],
    [{ ...deployment, TRUSTED_PROXIES: '127.0.0.1' }, false]
])('with %j, plain HTTP from a local proxy is %s', (variables, expected) => {
    expect(servesLocalProxy(readSettings(variables))).toBe(expected);
});

test('the local certificate takes the private addresses that HOST opens, and no public one', () => {
    const card = (address, internal = false) => [{ address, internal, family: 'IPv4' }];
    jest.mocked(networkInterfaces).mockReturnValue({
        lo: card('127.0.0.1', true),
        wifi: card('192.168.1.20'),
        wan: card('203.0.113.5')
    } as never);
    expect(['127.0.0.1', '0.0.0.0', '10.0.0.4'].map(lanAddressesOf)).toEqual([[], ['192.168.1.20'], ['10.0.0.4']]);
    expect(() => readSettings({ HOST: '203.0.113.5' })).toThrow(/^HOST: /);
});
