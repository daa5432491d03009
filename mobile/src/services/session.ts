import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { useSessionStore } from '../stores/session.store';
import { eraseUserStorage, switchUserStorage } from '../stores/user-storage';
import { callApi } from './api';
import { eraseKeptPhotos } from './kept-photos';
import { closeQueryCache, openQueryCache, queryClient } from './query-cache';
import { tokenVault } from './token-vault';

// Both go with an uninstall, unlike the tokens, which iOS keeps.
const SIGNED_IN = 'signedInUser';
const DATA_OWNER = 'dataOwner';

export const accountKey = ['account'];

async function openUserData(userId: string): Promise<void> {
    await switchUserStorage(userId);
    await openQueryCache(userId);
}

async function eraseUserData(): Promise<void> {
    await switchUserStorage(null);
    await Promise.all([
        eraseUserStorage(),
        eraseKeptPhotos(),
        Image.clearDiskCache(),
        AsyncStorage.removeItem(DATA_OWNER)
    ]);
}

/** Needs no network, so the cached feed shows in airplane mode. */
export async function restoreSession(): Promise<void> {
    const userId = await AsyncStorage.getItem(SIGNED_IN);
    await (userId ? openUserData(userId) : tokenVault.erase());
    const accessToken = (await tokenVault.read())?.accessToken ?? null;
    useSessionStore.setState({ isRestored: true, userId, accessToken });
}

export async function signIn(identifier: string, code: string): Promise<void> {
    const { user, merchant, ...tokens } = await callApi('verifyCode', {
        input: { identifier, code, useCookie: tokenVault.usesCookie }
    });
    if ((await AsyncStorage.getItem(DATA_OWNER)) !== user.id) await eraseUserData();
    await tokenVault.write(tokens);
    await AsyncStorage.multiSet([
        [SIGNED_IN, user.id],
        [DATA_OWNER, user.id]
    ]);
    await openUserData(user.id);
    queryClient.setQueryData(accountKey, { user, merchant });
    useSessionStore.setState({ userId: user.id, accessToken: tokens.accessToken });
}

// However a sign-in ends. One that merely expired keeps its drafts and outbox for the same user's return.
useSessionStore.subscribe(({ userId }, before) => {
    if (userId || !before.userId) return;
    closeQueryCache();
    void Promise.all([switchUserStorage(null), tokenVault.erase(), AsyncStorage.removeItem(SIGNED_IN)]);
});

export async function forgetUser(): Promise<void> {
    useSessionStore.setState({ userId: null, accessToken: null });
    await eraseUserData();
}

/** The server must hear of it, or this device's push token and cookie would live on. */
export async function signOut(): Promise<void> {
    await callApi('signOut');
    await forgetUser();
}
