import type { VNode } from 'preact';
import { cityLabel } from '@contract/cities';
import type { ErrorCode } from '@contract/errors';
import type { ReceivedOffer } from '@contract/records/offer';
import type { PartRequest } from '@contract/records/request';
import { askAddress } from '../addresses';
import { Confirm } from '../components/form';
import { CustomerLayout } from '../components/layout';
import { Photos } from '../components/part';
import { BackLink, EmptyState, RefusalNotice } from '../components/pieces';
import { formatDate } from '../dates';
import { partTitle, useVisit } from '../visit';
import { requestWords } from '../words/requests';
import { OfferCard, standingOf, type Standing } from './offer-card';
import { RequestSummary } from './requests.page';

const ORDER: Standing[] = ['agreed', 'waiting', 'ended'];

function Offers({ offers }: { offers: ReceivedOffer[] }): VNode {
    const rank = ({ status }: ReceivedOffer): number => ORDER.indexOf(standingOf(status));
    const ordered = offers.toSorted((one, other) => rank(one) - rank(other) || one.price - other.price);
    const waiting = ordered.filter(({ status }) => status === 'sent');
    const lowestPrice = waiting.length > 1 ? waiting[0]?.price : undefined;
    return (
        <>
            <h2>{requestWords[useVisit().language].offers}</h2>
            <ul class="offers">
                {ordered.map((offer) => (
                    <OfferCard offer={offer} lowest={offer.status === 'sent' && offer.price === lowestPrice} />
                ))}
            </ul>
        </>
    );
}

function Details({ request }: { request: PartRequest }): VNode {
    const { language } = useVisit();
    const words = requestWords[language];
    return (
        <div class="card stack">
            <div class="entry">
                <RequestSummary request={request} heading="h1" />
            </div>
            {request.description && (
                <p class="secondary written">
                    <bdi>{request.description}</bdi>
                </p>
            )}
            <Photos urls={request.photoUrls} />
            <p class="muted">
                <bdi>{cityLabel(request.city, language)}</bdi>
                {request.status === 'open' && ` · ${words.openUntil} ${formatDate(request.expiresAt, language)}`}
                {request.vin && (
                    <>
                        {` · ${words.vin} `}
                        <code dir="ltr">{request.vin}</code>
                    </>
                )}
            </p>
        </div>
    );
}

interface RequestPageProps {
    request: PartRequest;
    offers: ReceivedOffer[];
    refusal?: ErrorCode;
}

export function RequestPage({ request, offers, refusal }: RequestPageProps): VNode {
    const visit = useVisit();
    const words = requestWords[visit.language];
    const path = `/my/requests/${request.id}`;
    const isOpen = request.status === 'open';
    return (
        <CustomerLayout title={partTitle(visit, request)} path={path} section="requests">
            <div class="wrap stack">
                <div>
                    <BackLink href="/my/requests">{words.myRequests}</BackLink>
                    <RefusalNotice code={refusal} />
                </div>
                <div class="stack" id="request" data-live>
                    <Details request={request} />
                    {offers.length > 0 && <Offers offers={offers} />}
                    {offers.length === 0 && isOpen && (
                        <EmptyState icon="clock" title={words.waiting} hint={words.waitingHint} />
                    )}
                    <div class="row">
                        {isOpen && (
                            <Confirm
                                action={`${path}/close`}
                                label={words.close}
                                question={words.closeQuestion}
                                answer={words.closeYes}
                                destructive
                            />
                        )}
                        {(request.status === 'closed' || request.status === 'expired') && (
                            <a class="button gold" href={askAddress(request)}>
                                {words.askAgain}
                            </a>
                        )}
                    </div>
                </div>
            </div>
        </CustomerLayout>
    );
}
