import type { offerEndpoints } from '@contract/endpoints/offer';
import { acceptOffer, changeOffer, closeRequest, declineOffer } from '../services/offer/offer-move.service';
import { priceRequest } from '../services/offer/offer-pricing.service';
import { countMyOffers, listMyOffers, listReceivedOffers, readOffer } from '../services/offer/offer-read.service';
import { readPriceGuide } from '../services/offer/price-guide.service';
import type { Controller } from './controller';

export const offerController: Controller<typeof offerEndpoints> = {
    priceRequest: async (context, { caller, input, response }) => {
        const { offer, isNew } = await priceRequest(context, caller, input);
        if (!isNew) response.status(200);
        return offer;
    },
    listMyOffers: (context, { caller, input }) => listMyOffers(context, caller, input),
    countMyOffers: (context, { caller }) => countMyOffers(context, caller),
    readOffer: (context, { caller, id }) => readOffer(context, caller, id),
    changeOffer: (context, { caller, id, input }) => changeOffer(context, caller, id, input),
    readPriceGuide: (context, { caller, id }) => readPriceGuide(context, caller, id),
    listReceivedOffers: (context, { caller, id, input }) => listReceivedOffers(context, caller, id, input),
    acceptOffer: (context, { caller, id, input }) => acceptOffer(context, caller, id, input),
    declineOffer: (context, { caller, id }) => declineOffer(context, caller, id),
    closeRequest: (context, { caller, id }) => closeRequest(context, caller, id)
};
