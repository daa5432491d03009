import type * as z from 'zod';
import { shopInput } from '@contract/endpoints/shop';
import type { Merchant } from '@contract/records/account';
import { maskPhone } from '../utils/phone-mask';
import { useContractForm, type ContractForm } from './useContractForm';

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
