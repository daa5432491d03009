import { useMutation, useQueryClient } from '@tanstack/react-query';
import type * as z from 'zod';
import type { Endpoints } from '@contract/endpoints';
import type { TypedInputOf } from '@contract/endpoints/endpoint';
import { shopInput } from '@contract/endpoints/shop';
import type { Account, Merchant } from '@contract/records/account';
import { callApi } from '../services/api';
import { currentPin, type Pin } from '../services/location';
import { accountKey } from '../services/session';
import { isApiError } from '../utils/api-error';
import { maskPhone } from '../utils/phone-mask';
import { useContractForm, type ContractForm } from './useContractForm';

export type { Pin };
export type ShopFields = Pick<Merchant, 'shopName' | 'ownerName' | 'phone' | 'city' | 'brandIds' | 'lat' | 'lng'>;
export type ShopForm = ContractForm<ShopFields, z.output<typeof shopInput>>;

export function useShopForm(start: Partial<ShopFields>): ShopForm {
    const { shopName = '', ownerName = '', phone = '', city = '', brandIds = [], lat = null, lng = null } = start;
    return useContractForm<ShopFields, z.output<typeof shopInput>>(shopInput, {
        shopName,
        ownerName,
        phone: maskPhone(phone),
        city,
        brandIds,
        lat,
        lng
    });
}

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

export function useLocator(onFound: (pin: Pin) => void): {
    locate: () => void;
    isLocating: boolean;
    hasFailed: boolean;
} {
    const { mutate, isPending, data } = useMutation({
        mutationFn: currentPin,
        onSuccess: (pin) => pin && onFound(pin)
    });
    return { locate: () => mutate(), isLocating: isPending, hasFailed: data === null };
}
