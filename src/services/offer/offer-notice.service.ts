import type { Message } from '@contract/records/chat';
import type { Offer } from '@contract/records/offer';
import { statement } from '../../config/statement';
import { rooms } from '../../gateways/live.gateway';
import { announceMessage } from '../chat/chat-notice.service';
import type { Context } from '../context';
import { announceRequestGone, announceRequestOpened } from '../feed/feed-live.service';

/** One move of one offer, as the SQL function `offer_news` describes it. */
export interface OfferNews {
    offer: Offer;
    message: Message;
    customerId: string;
    requestIsOpen: boolean;
}

/** Call after the commit. */
export async function announceMoves(context: Context, news: OfferNews[]): Promise<void> {
    for (const { offer, message, customerId, requestIsOpen } of news) {
        const { merchantId, requestId, part } = offer;
        context.live.to([rooms.user(merchantId), rooms.user(customerId)]).emit('offer:changed', offer);
        announceMessage(context, message, message.senderId === merchantId ? customerId : merchantId);
        if (message.event?.type === 'accepted' && !requestIsOpen) {
            await announceRequestGone(context, { id: requestId, brandId: part.brandId });
        }
        if (message.event?.type === 'not_sold' && requestIsOpen) await announceRequestOpened(context, requestId);
    }
}

const selectNews = statement<[eventId: string], { news: OfferNews[] }>('select offer_news(array[$1::uuid]) as news');

/** For a move made by SQL alone. The notice names the move's chat event. */
export async function announceOffer(context: Context, eventId: string): Promise<void> {
    for (const { news } of await selectNews(context.db, eventId)) await announceMoves(context, news);
}

const selectClosedRequest = statement<[requestId: string], { id: string; brandId: string }>(`
    select id, brand_id from part_requests r where id = $1 and not request_is_open(r)`);

/** For a request closed by SQL alone. */
export async function announceRequestClosed(context: Context, requestId: string): Promise<void> {
    for (const request of await selectClosedRequest(context.db, requestId)) await announceRequestGone(context, request);
}
