import * as SecureStore from 'expo-secure-store';
import type { Tokens } from '@contract/records/account';

const KEY = 'tokens';
// Kept out of backups, so that a restored phone signs in again.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
    usesCookie: false,
    read: async (): Promise<Tokens | null> =>
        JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null') as Tokens | null,
    write: ({ accessToken, refreshToken }: Tokens): Promise<void> =>
        SecureStore.setItemAsync(KEY, JSON.stringify({ accessToken, refreshToken }), OPTIONS),
    erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS)
};
