import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const PREFIX = 'user:';

let owner: string | null = null;
const rehydrators: (() => Promise<void> | void)[] = [];

const keyOf = (name: string): string => `${PREFIX}${owner}:${name}`;

/** Keyed by the signed-in user. While nobody is, it reads nothing and drops writes. */
export const userStorage = {
    getItem: async (name: string): Promise<string | null> => (owner ? AsyncStorage.getItem(keyOf(name)) : null),
    setItem: async (name: string, value: string): Promise<void> =>
        owner ? AsyncStorage.setItem(keyOf(name), value) : undefined,
    removeItem: async (name: string): Promise<void> => (owner ? AsyncStorage.removeItem(keyOf(name)) : undefined)
};

/**
 * A store that survives a restart and belongs to one user. It is loaded before his first screen shows.
 * `setState` resolves once the change is on disk.
 */
export function createUserStore<State extends object>(name: string, initial: State): UseBoundStore<StoreApi<State>> {
    const store = create<State>()(
        persist(() => initial, {
            name,
            storage: createJSONStorage(() => userStorage),
            merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined) })
        })
    );
    rehydrators.push(store.persist.rehydrate);
    return store;
}

export async function switchUserStorage(userId: string | null): Promise<void> {
    owner = userId;
    await Promise.all(rehydrators.map(async (rehydrate) => rehydrate()));
}

export async function eraseUserStorage(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
