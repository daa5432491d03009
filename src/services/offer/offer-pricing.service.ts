import type { InputOf } from '@contract/endpoints/endpoint';
import type { offerEndpoints } from '@contract/endpoints/offer';
import type { Offer } from '@contract/records/offer';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { attachPhotos } from '../media/photo-write.service';
import { found, Refusal } from '../refusal';
import type { Caller } from '../session/caller';
import { announceMoves, type OfferNews } from './offer-notice.service';
import { readOffer } from './offer-read.service';
import { termColumns } from './offer-terms';

interface Pricing {
    outcome: 'created' | 'existing' | 'not_found' | 'request_unavailable';
    offerId: string;
    news: OfferNews[];
}

const callPriceRequest = statement<
    [merchantId: string, requestId: string, clientId: string | null, terms: string],
    Pricing
>('select * from price_request($1, $2, $3, $4)');

/** Makes an offer, or edits the one that he holds. A repeated `clientId` changes nothing and gives that offer. */
export async function priceRequest(
    context: Context,
    caller: Caller,
    { requestId, clientId, ...terms }: InputOf<typeof offerEndpoints.priceRequest>
): Promise<{ offer: Offer; isNew: boolean }> {
    const { photoUrls = [] } = terms;
    const save = async (db: Queries): Promise<Pricing> => {
        const [row] = await callPriceRequest(db, caller.userId, requestId, clientId ?? null, termColumns(terms));
        const pricing = found(row);
        if (pricing.outcome !== 'created' && pricing.outcome !== 'existing') throw new Refusal(pricing.outcome);
        if (pricing.news.length > 0) await attachPhotos(db, caller.userId, photoUrls, { offerId: pricing.offerId });
        return pricing;
    };
    // Without photos it is one statement, which commits by itself: two round trips fewer.
    const { outcome, offerId, news } = await (photoUrls.length > 0
        ? context.db.transaction().execute(save)
        : save(context.db));
    await announceMoves(context, news);
    const offer = news[0]?.offer ?? (await readOffer(context, caller, offerId)).value;
    return { offer, isNew: outcome === 'created' };
}
