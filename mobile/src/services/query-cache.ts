import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import {
    persistQueryClientRestore,
    persistQueryClientSubscribe,
    type PersistedClient
} from '@tanstack/react-query-persist-client';
import { DAY } from '@contract/durations';
import { userStorage } from '../stores/user-storage';
import { isApiError } from '../utils/api-error';

type SavedQuery = DehydratedState['queries'][number];

const KEPT_PAGES = 5;
// Android fails to read back a value over 2 MB. At two bytes an Arabic letter, this stays under 1 MB.
const KEPT_CHARACTERS = 450_000;
const UNUSED_FOR_MS = 14 * DAY;

declare module '@tanstack/react-query' {
    interface Register {
        /** `offline` keeps the query on the phone. The account is `first` in line when room runs out. */
        queryMeta: { offline?: boolean | 'first' };
    }
}

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            staleTime: 30_000,
            gcTime: UNUSED_FOR_MS,
            retry: (failures, error) => failures < 1 && isApiError(error) && error.isPassing
        },
        // A paused mutation would send itself on reconnect; a price must go only when the merchant sends it.
        mutations: { networkMode: 'always' },
        hydrate: { queries: { gcTime: UNUSED_FOR_MS } }
    }
});

function withFirstPages(data: unknown): unknown {
    const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
    return pages && pageParams
        ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
        : data;
}

function worth({ meta, state }: SavedQuery): number {
    return meta?.offline === 'first' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

export function serializeCache(client: PersistedClient): string {
    let room = KEPT_CHARACTERS;
    const queries = [...client.clientState.queries]
        .sort((one, other) => worth(other) - worth(one))
        .map((query): SavedQuery => {
            // Saved as a success even if its last refetch failed, and as stale, since events are missed while the app is shut.
            const settled = {
                status: 'success',
                fetchStatus: 'idle',
                error: null,
                fetchFailureReason: null,
                isInvalidated: true
            } as const;
            return {
                ...query,
                promise: undefined,
                state: { ...query.state, ...settled, data: withFirstPages(query.state.data) }
            };
        })
        .filter((query) => (room -= JSON.stringify(query).length) > 0);
    return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: userStorage, key: 'queries', serialize: serializeCache });
let stopSaving: (() => void) | undefined;

export async function openQueryCache(userId: string): Promise<void> {
    const options = { queryClient, persister, buster: userId };
    // A cache that cannot be read is dropped by the library, and fetched again.
    await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
    stopSaving = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
            shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.offline) && state.data !== undefined
        }
    });
}

export function closeQueryCache(): void {
    stopSaving?.();
    queryClient.clear();
}
