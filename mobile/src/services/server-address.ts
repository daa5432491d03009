import { serverUrl } from '../constants/server';

/** Every address that the app calls or loads is made here, so its token can go to our server alone, and only over TLS. */
export function addressOf(path: string): string {
    if (!serverUrl.startsWith('https://')) throw new Error('The server address must start with https://');
    if (!path.startsWith('/')) throw new Error('Only paths on our own server can be called');
    return serverUrl + path;
}
