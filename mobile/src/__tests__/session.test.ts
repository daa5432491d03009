import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { codeAfter, newMerchant } from '../../../tests/support/market';
import * as address from '../constants/server';
import { callApi } from '../services/api';
import { send } from '../services/http';
import { restoreSession, signIn, signOut } from '../services/session';
import { tokenVault } from '../services/token-vault';
import { useSessionStore } from '../stores/session.store';
import { createUserStore } from '../stores/user-storage';
import { connectAppToServer } from './support/real-server';

jest.mock('../services/connection', () => ({ probeServer: jest.fn() }));

const useNotes = createUserStore('notes', { text: '' });
let server, merchant, calls, failingPath;

async function signInAs({ identifier }) {
    await signIn(
        identifier,
        await codeAfter(server, identifier, () => callApi('requestCode', { input: { identifier } }))
    );
}

beforeAll(async () => {
    server = await connectAppToServer();
    axios.interceptors.request.use((call) => {
        calls.push(call.url.replace(server.url, ''));
        if (failingPath && call.url.endsWith(failingPath)) throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
        return call;
    });
});
afterAll(() => server.stop());

beforeEach(async () => {
    [calls, failingPath] = [[], undefined];
    useSessionStore.setState({ userId: null, accessToken: null });
    merchant = await newMerchant(server);
    await signInAs(merchant);
    calls = [];
});

test('tokens go to the secure store and nowhere else', async () => {
    const { accessToken, refreshToken } = await tokenVault.read();
    const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    for (const token of [accessToken, refreshToken]) expect(plain).not.toContain(token);
});

test('many refused calls share one silent refresh', async () => {
    useSessionStore.setState({ accessToken: 'stale' });
    const accounts = await Promise.all(Array.from({ length: 8 }, () => callApi('readAccount')));
    expect(accounts.map(({ user }) => user.id)).toEqual(Array(8).fill(merchant.id));
    expect(calls.filter((path) => path === '/auth/token')).toHaveLength(1);
});

test('a refresh that cannot reach the server signs nobody out', async () => {
    useSessionStore.setState({ accessToken: 'stale' });
    failingPath = '/auth/token';
    await expect(callApi('readAccount')).rejects.toMatchObject({ code: 'unreachable' });
    failingPath = undefined;
    expect((await callApi('readAccount')).user.id).toBe(merchant.id);
});

test('an expired sign-in returns to Sign in and keeps his drafts; signing out erases them', async () => {
    await useNotes.setState({ text: 'draft' });
    await server.sql('delete from sessions where user_id = $1', [merchant.id]);
    await expect(callApi('readAccount')).rejects.toMatchObject({ code: 'signed_out' });
    expect(useSessionStore.getState().userId).toBeNull();
    expect(await tokenVault.read()).toBeNull();

    await signInAs(merchant);
    expect(useNotes.getState().text).toBe('draft');
    await signOut();
    await signInAs(merchant);
    expect(useNotes.getState().text).toBe('');
});

test('tokens that outlive an uninstall are dropped', async () => {
    await AsyncStorage.clear();
    await restoreSession();
    expect(await tokenVault.read()).toBeNull();
    expect(useSessionStore.getState().userId).toBeNull();
});

test('nothing is sent to another origin, or without TLS', async () => {
    await expect(send('https://elsewhere.invalid/me', {})).rejects.toThrow('Only paths on our own server');
    address.serverUrl = server.url.replace('https', 'http');
    await expect(callApi('readAccount')).rejects.toThrow('must start with https://');
    address.serverUrl = server.url;
    expect(calls).toEqual([]);
});
