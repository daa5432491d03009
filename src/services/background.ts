import { followChangeNotices } from './change-notices';
import type { Context } from './context';
import { startFeedWork } from './feed/feed.worker';
import { startMediaWork } from './media/media.worker';
import { announceOffer, announceRequestClosed } from './offer/offer-notice.service';
import { startPushWork } from './push/push.worker';
import { startSearchWork } from './search/search.worker';
import { closeSessionSockets } from './session/session-notice.service';
import { startSessionWork } from './session/session.worker';
import { announceShopChange } from './shop/shop-notice.service';

/** Everything that runs without a caller: job workers, chores and reactions to console edits. */
export async function startBackgroundWork(context: Context): Promise<void> {
    // Push comes first, since the others queue pushes.
    for (const start of [startPushWork, startSessionWork, startFeedWork, startSearchWork, startMediaWork])
        await start(context);
    followChangeNotices(context, {
        session_ended: closeSessionSockets,
        shop_changed: announceShopChange,
        offer_changed: announceOffer,
        request_closed: announceRequestClosed
    });
}
