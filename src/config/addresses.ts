import { BlockList, isIP } from 'node:net';
import proxyAddr from 'proxy-addr';

/** A peer on a Unix socket has no address. */
export type ProxyTrust = (address: string | undefined) => boolean;

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function withoutBrackets(host: string): string {
    return host.replace(/^\[(.*)\]$/, '$1');
}

export function isUnixSocket(host: string): boolean {
    return host.startsWith('/');
}

/** Whether traffic to this host, address or socket path never crosses a network. */
export function staysOnMachine(host: string): boolean {
    const address = withoutBrackets(host);
    const family = isIP(address);
    if (family === 0) return isUnixSocket(host) || host.toLowerCase() === 'localhost';
    return loopback.check(address, family === 6 ? 'ipv6' : 'ipv4');
}

/** Takes addresses, subnets, proxy-addr's names such as `loopback`, and `unix`. Throws on anything else. */
export function compileProxyTrust(entries: string[]): ProxyTrust {
    const trustsUnix = entries.includes('unix');
    const trustsAddress = proxyAddr.compile(entries.filter((entry) => entry !== 'unix'));
    return (address) => (address === undefined ? trustsUnix : trustsAddress(address, 0));
}
