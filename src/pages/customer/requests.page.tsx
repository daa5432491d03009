import type { VNode } from 'preact';
import type { Page } from '@contract/records/common';
import type { PartRequest, RequestStatus } from '@contract/records/request';
import { askAddress, withQuery } from '../addresses';
import { CustomerLayout } from '../components/layout';
import { CarName, PartPicture } from '../components/part';
import { EmptyState, Pager, Pill, type Tone } from '../components/pieces';
import { formatAge } from '../dates';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';
import { requestStatusLabels, requestWords } from '../words/requests';

const TONES: Partial<Record<RequestStatus, Tone>> = { open: 'warning', fulfilled: 'success' };

export function RequestSummary({ request, heading: Heading }: { request: PartRequest; heading: 'h1' | 'h2' }): VNode {
    const { language } = useVisit();
    return (
        <>
            <PartPicture partName={request.partName} photoUrl={request.photoUrls[0]} />
            <div>
                <Heading>
                    <bdi>{request.partName}</bdi>
                </Heading>
                <p class="muted">
                    <CarName part={request} /> · {formatAge(request.createdAt, language)}
                </p>
                <p class="pills">
                    <Pill tone={TONES[request.status]}>{requestStatusLabels[request.status][language]}</Pill>
                    <Pill tone={request.offerCount > 0 ? 'brand' : undefined} icon="tag">
                        {requestWords[language].offerCount(request.offerCount)}
                    </Pill>
                </p>
            </div>
        </>
    );
}

export function RequestsPage({ requests, cursor }: { requests: Page<PartRequest>; cursor?: string }): VNode {
    const { language } = useVisit();
    const words = requestWords[language];
    return (
        <CustomerLayout title={words.myRequests} path={withQuery('/my/requests', { cursor })} section="requests">
            <div class="wrap narrow page stack" id="requests" data-live>
                <h1>{words.myRequests}</h1>
                {requests.items.map((request) => (
                    <a class="card entry" href={`/my/requests/${request.id}`}>
                        <RequestSummary request={request} heading="h2" />
                    </a>
                ))}
                {requests.items.length === 0 && (
                    <EmptyState icon="request" title={words.noRequests} hint={words.noRequestsHint}>
                        <a class="button gold" href={askAddress({})}>
                            {commonWords[language].ask}
                        </a>
                    </EmptyState>
                )}
                <Pager firstPage="/my/requests" cursor={cursor} nextCursor={requests.nextCursor} />
            </div>
        </CustomerLayout>
    );
}
