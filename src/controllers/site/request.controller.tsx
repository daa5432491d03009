import { offerEndpoints } from '@contract/endpoints/offer';
import { limits } from '@contract/limits';
import type { ReceivedOffer } from '@contract/records/offer';
import type { PartRequest } from '@contract/records/request';
import { standingOf, type Standing } from '../../pages/customer/offer-card';
import { RequestPage } from '../../pages/customer/request.page';
import { RequestsPage } from '../../pages/customer/requests.page';
import type { Context } from '../../services/context';
import { acceptOffer, closeRequest, declineOffer } from '../../services/offer/offer-move.service';
import { listReceivedOffers } from '../../services/offer/offer-read.service';
import { parseOrRefuse, Refusal } from '../../services/refusal';
import { listMyRequests, readRequest } from '../../services/request/request-read.service';
import { textsOf } from './forms';
import { idIn, LIST_LENGTH, type CustomerCall, type PageHandler } from './site';

interface RequestView {
    request: PartRequest;
    offers: ReceivedOffer[];
}

/** With every offer, since the lowest price may be on any page of them. */
async function readView(context: Context, { request, caller }: CustomerCall): Promise<RequestView> {
    const id = idIn(request);
    const offers: ReceivedOffer[] = [];
    let cursor: string | undefined;
    do {
        const page = (await listReceivedOffers(context, caller, id, { cursor, limit: limits.page.max })).value;
        offers.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return { request: await readRequest(context, caller, id), offers };
}

/** A refused move shows the request as it now stands, with the reason, unless it is a repeat of one that worked. */
function move(
    make: (context: Context, call: CustomerCall) => Promise<unknown>,
    isMade: (view: RequestView, call: CustomerCall) => boolean
): PageHandler<CustomerCall> {
    return async (context, call) => {
        const back = { seeOther: `/my/requests/${idIn(call.request)}` };
        try {
            await make(context, call);
            return back;
        } catch (error) {
            if (!(error instanceof Refusal) || error.status !== 409) throw error;
            const view = await readView(context, call);
            if (isMade(view, call)) return back;
            call.response.status(error.status);
            return <RequestPage {...view} refusal={error.code} />;
        }
    };
}

function offerIs(standing: Standing): (view: RequestView, call: CustomerCall) => boolean {
    return ({ offers }, { request }) =>
        offers.some(({ id, status }) => id === idIn(request, 'offerId') && standingOf(status) === standing);
}

export const showRequests: PageHandler<CustomerCall> = async (context, { request, caller }) => {
    const { cursor } = textsOf(request.query);
    const requests = await listMyRequests(context, caller, { cursor, limit: LIST_LENGTH });
    return <RequestsPage requests={requests.value} cursor={cursor} />;
};

export const showRequest: PageHandler<CustomerCall> = async (context, call) => (
    <RequestPage {...await readView(context, call)} />
);

export const accept = move(
    (context, { request, caller }) =>
        acceptOffer(
            context,
            caller,
            idIn(request, 'offerId'),
            parseOrRefuse(offerEndpoints.acceptOffer.input, textsOf(request.body))
        ),
    offerIs('agreed')
);

export const decline = move(
    (context, { request, caller }) => declineOffer(context, caller, idIn(request, 'offerId')),
    offerIs('ended')
);

export const close = move(
    (context, { request, caller }) => closeRequest(context, caller, idIn(request)),
    ({ request }) => request.status === 'closed'
);
