import pg from 'pg';
import { isPrivateAddress, isUnixSocket, listensEverywhere, staysOnMachine } from './addresses';
import type { Settings } from './settings';

type Rule = (settings: Settings) => string | false | undefined;

/** The one case without TLS: our port cannot be reached from a network, and a proxy on this machine encrypts. */
export function servesLocalProxy({ HOST, TLS_CERT, TRUSTED_PROXIES }: Settings): boolean {
    if (TLS_CERT || !TRUSTED_PROXIES || !staysOnMachine(HOST)) return false;
    const peers = isUnixSocket(HOST) ? [undefined] : [HOST, '127.0.0.1', '::1'];
    return peers.some((peer) => TRUSTED_PROXIES(peer));
}

function checkDatabase({ DATABASE_URL }: Settings): string | false {
    if (!DATABASE_URL) return false;
    try {
        // The driver says where it would connect, since `?host=` and PGHOST outrank what the address seems to say.
        const { host, ssl } = new pg.Client(DATABASE_URL);
        const verified =
            ssl && new URLSearchParams(DATABASE_URL.split('?')[1]).getAll('sslmode').at(-1) === 'verify-full';
        return (
            !staysOnMachine(host) && !verified && 'DATABASE_URL: a database on another host needs sslmode=verify-full'
        );
    } catch {
        return 'DATABASE_URL: must be an address such as postgres://user:password@host/name, naming only readable files';
    }
}

function checkRedis({ REDIS_URL }: Settings): string | false {
    if (!REDIS_URL) return false;
    const { protocol, hostname } = new URL(REDIS_URL);
    return protocol === 'redis:' && !staysOnMachine(hostname) && 'REDIS_URL: Redis on another host needs rediss://';
}

function checkMail({ SMTP_URL }: Settings): string | false {
    if (!SMTP_URL) return false;
    const { protocol, hostname, search } = new URL(SMTP_URL);
    if (search !== '' && search !== '?requireTLS=true') return 'SMTP_URL: takes no option but ?requireTLS=true';
    const inClear = protocol === 'smtp:' && search === '' && !staysOnMachine(hostname);
    return inClear && 'SMTP_URL: a mail server on another host needs smtps://, or ?requireTLS=true for STARTTLS';
}

function relayRule(name: 'SMS_RELAY_URL' | 'PUSH_RELAY_URL'): Rule {
    return ({ [name]: address, RELAY_SECRET }) => {
        if (!address) return false;
        const { protocol, hostname } = new URL(address);
        if (protocol === 'http:' && !staysOnMachine(hostname)) return `${name}: a relay on another host needs https://`;
        return !RELAY_SECRET && `RELAY_SECRET: needed to sign what is sent to ${name}`;
    };
}

const everywhere: Rule[] = [
    ({ TLS_CERT, TLS_KEY }) => TLS_CERT && !TLS_KEY && 'TLS_KEY: needed with TLS_CERT',
    ({ TLS_CERT, TLS_KEY }) => TLS_KEY && !TLS_CERT && 'TLS_CERT: needed with TLS_KEY',
    (settings) =>
        isUnixSocket(settings.HOST) &&
        !settings.TRUSTED_PROXIES?.(undefined) &&
        'TRUSTED_PROXIES: must include unix when HOST is a socket',
    ({ HOST, TLS_CERT }) =>
        !TLS_CERT &&
        ![staysOnMachine, listensEverywhere, isPrivateAddress].some((is) => is(HOST)) &&
        'HOST: the local CA covers only localhost and private addresses. Set TLS_CERT and TLS_KEY',
    checkDatabase,
    checkRedis,
    checkMail,
    relayRule('SMS_RELAY_URL'),
    relayRule('PUSH_RELAY_URL')
];

const inDeployment: Rule[] = [
    ({ DATABASE_URL }) => !DATABASE_URL && 'DATABASE_URL: a deployment needs PostgreSQL',
    (settings) =>
        !settings.TLS_CERT &&
        !servesLocalProxy(settings) &&
        'TLS_CERT and TLS_KEY: a deployment needs them, unless HOST is loopback or a Unix socket ' +
            'and TRUSTED_PROXIES names the proxy on this machine',
    ({ SMS_RELAY_URL, SMTP_URL }) =>
        !SMS_RELAY_URL && !SMTP_URL && 'SMS_RELAY_URL or SMTP_URL: a deployment needs one to send sign-in codes'
];

/** No setting that passes these lets data cross a network in the clear. */
export function findUnsafeSettings(settings: Settings): string[] {
    const rules = settings.PUBLIC_URL ? [...everywhere, ...inDeployment] : everywhere;
    return rules.map((rule) => rule(settings)).filter((problem): problem is string => Boolean(problem));
}
