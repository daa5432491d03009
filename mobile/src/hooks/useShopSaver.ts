import { useQueryClient } from '@tanstack/react-query';
import type { Endpoints } from '@contract/endpoints';
import type { TypedInputOf } from '@contract/endpoints/endpoint';
import type { Account, Merchant } from '@contract/records/account';
import { callApi } from '../services/api';
import { accountKey } from '../services/session';
import { isApiError } from '../utils/api-error';

interface ShopSaver {
    open: (shop: TypedInputOf<Endpoints['openShop']>) => Promise<void>;
    edit: (changes: TypedInputOf<Endpoints['editShop']>) => Promise<void>;
}

export function useShopSaver(): ShopSaver {
    const queryClient = useQueryClient();
    const keep = async (merchant: Merchant): Promise<void> => {
        // A read that started before the save would put the old shop back.
        await queryClient.cancelQueries({ queryKey: accountKey });
        queryClient.setQueryData<Account>(accountKey, (account) => account && { ...account, merchant });
    };
    const edit: ShopSaver['edit'] = async (input) => keep(await callApi('editShop', { input }));
    const open: ShopSaver['open'] = async (input) => {
        try {
            await keep(await callApi('openShop', { input }));
        } catch (error) {
            // The first save went through and only its reply was lost.
            if (!isApiError(error, 'shop_exists')) throw error;
            await edit(input);
        }
    };
    return { open, edit };
}
