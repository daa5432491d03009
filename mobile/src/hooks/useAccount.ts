import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account, Merchant } from '@contract/records/account';
import { callApi } from '../services/api';
import { accountKey } from '../services/session';

export function useAccount(): UseQueryResult<Account> {
    return useQuery({
        queryKey: accountKey,
        queryFn: ({ signal }) => callApi('readAccount', { signal }),
        meta: { offline: 'first' }
    });
}

/** Undefined only before Shop setup, and for a moment while signing out. */
export function useShop(): Merchant | undefined {
    return useAccount().data?.merchant ?? undefined;
}
