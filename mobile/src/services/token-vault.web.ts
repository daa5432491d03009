import type { tokenVault as phoneVault } from './token-vault';

/** A browser keeps nothing that a script could read: the refresh token lives in an HttpOnly cookie. */
export const tokenVault: typeof phoneVault = {
    usesCookie: true,
    read: () => Promise.resolve(null),
    write: () => Promise.resolve(),
    erase: () => Promise.resolve()
};
