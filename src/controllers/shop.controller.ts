import type { shopEndpoints } from '@contract/endpoints/shop';
import { editShop, openShop } from '../services/shop/shop-write.service';
import type { Controller } from './controller';

export const shopController: Controller<typeof shopEndpoints> = {
    openShop: (context, { caller, input }) => openShop(context, caller, input),
    editShop: (context, { caller, input }) => editShop(context, caller, input)
};
