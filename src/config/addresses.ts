import { BlockList, isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import proxyAddr from 'proxy-addr';

/** A peer on a Unix socket has no address. */
export type ProxyTrust = (address: string | undefined) => boolean;

export const OWN_NAMES = ['localhost', '127.0.0.1', '::1'];
export const PRIVATE_RANGES = ['127.0.0.0/8', '10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '::1/128', 'fc00::/7'];

const inPrivateRange = proxyAddr.compile(PRIVATE_RANGES);
const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function withoutBrackets(host: string): string {
    return host.replace(/^\[(.*)\]$/, '$1');
}

export function isUnixSocket(host: string): boolean {
    return host.startsWith('/');
}

export function listensEverywhere(host: string): boolean {
    return host === '0.0.0.0' || host === '::';
}

/** Whether traffic to this host, address or socket path never crosses a network. */
export function staysOnMachine(host: string): boolean {
    const address = withoutBrackets(host);
    const family = isIP(address);
    if (family === 0) return isUnixSocket(host) || host.toLowerCase() === 'localhost';
    return loopback.check(address, family === 6 ? 'ipv6' : 'ipv4');
}

export function isPrivateAddress(host: string): boolean {
    return isIP(host) !== 0 && inPrivateRange(host, 0);
}

/** The private addresses at which another device reaches a server that listens on `host`. */
export function lanAddressesOf(host: string): string[] {
    if (!listensEverywhere(host)) return isPrivateAddress(host) && !OWN_NAMES.includes(host) ? [host] : [];
    return Object.values(networkInterfaces())
        .flatMap((addresses) => addresses ?? [])
        .filter(({ internal, family, address }) => !internal && family === 'IPv4' && isPrivateAddress(address))
        .map(({ address }) => address);
}

/** Takes addresses, subnets, proxy-addr's names such as `loopback`, and `unix`. Throws on anything else. */
export function compileProxyTrust(entries: string[]): ProxyTrust {
    const trustsUnix = entries.includes('unix');
    const trustsAddress = proxyAddr.compile(entries.filter((entry) => entry !== 'unix'));
    return (address) => (address === undefined ? trustsUnix : trustsAddress(address, 0));
}
