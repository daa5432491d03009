import type { VNode } from 'preact';
import { cityLabel } from '@contract/cities';
import { formatPrice } from '@contract/format';
import { offerStatusLabels } from '@contract/offer-events';
import type { OfferStatus, ReceivedOffer } from '@contract/records/offer';
import { Confirm } from '../components/form';
import { Photos, TermPills } from '../components/part';
import { Pill } from '../components/pieces';
import { formatAge } from '../dates';
import { useVisit } from '../visit';
import { requestWords } from '../words/requests';

export type Standing = 'agreed' | 'waiting' | 'ended';

export function standingOf(status: OfferStatus): Standing {
    if (status === 'sent') return 'waiting';
    return status === 'accepted' || status === 'sold' ? 'agreed' : 'ended';
}

export function OfferStatusPill({ status }: { status: OfferStatus }): VNode | null {
    const { language } = useVisit();
    const standing = standingOf(status);
    if (standing === 'waiting') return null;
    return <Pill tone={standing === 'agreed' ? 'success' : undefined}>{offerStatusLabels[status][language]}</Pill>;
}

function Actions({ offer }: { offer: ReceivedOffer }): VNode {
    const { language } = useVisit();
    const words = requestWords[language];
    const address = `/my/requests/${offer.requestId}/offers/${offer.id}`;
    return (
        <div class="row">
            {offer.status === 'sent' && (
                <Confirm
                    action={`${address}/accept`}
                    values={{ version: offer.version }}
                    label={words.accept}
                    question={words.acceptQuestion}
                    answer={words.acceptAt(formatPrice(offer.price, language))}
                />
            )}
            <a class="button quiet" href={`/my/chats/${offer.conversationId}`}>
                {words.chat}
            </a>
            {offer.status === 'sent' && (
                <Confirm
                    action={`${address}/decline`}
                    label={words.decline}
                    question={words.declineQuestion}
                    answer={words.declineYes}
                    destructive
                />
            )}
            {offer.status === 'accepted' && (
                <Confirm
                    action={`${address}/decline`}
                    label={words.backOut}
                    question={words.backOutQuestion}
                    answer={words.backOutYes}
                    destructive
                />
            )}
        </div>
    );
}

export function OfferCard({ offer, lowest }: { offer: ReceivedOffer; lowest: boolean }): VNode {
    const { language } = useVisit();
    const words = requestWords[language];
    const { name, city, phone, lat, lng } = offer.shop;
    return (
        <li class={`card stack offer ${standingOf(offer.status)}`} id={`offer-${offer.id}`}>
            <div>
                <h3>
                    <bdi>{name ?? words.deletedAccount}</bdi>
                </h3>
                <p class="muted">
                    {city && (
                        <>
                            <bdi>{cityLabel(city, language)}</bdi> ·{' '}
                        </>
                    )}
                    {formatAge(offer.updatedAt, language)}
                </p>
            </div>
            <p class="price large">{formatPrice(offer.price, language)}</p>
            <p class="pills">
                <OfferStatusPill status={offer.status} />
                {lowest && <Pill tone="success">{words.lowest}</Pill>}
                <TermPills terms={offer} />
            </p>
            {offer.note && (
                <p class="secondary written" dir="auto">
                    {offer.note}
                </p>
            )}
            <Photos urls={offer.photoUrls} />
            {phone && (
                <a class="button" href={`tel:${phone}`} data-icon="phone">
                    <span dir="ltr">{phone}</span>
                </a>
            )}
            {lat !== null && (
                <a class="text-link" href={`geo:${lat},${lng}?q=${lat},${lng}`} data-icon="pin">
                    {words.showOnMap} <span class="muted" dir="ltr">{`${lat.toFixed(4)}, ${lng?.toFixed(4)}`}</span>
                </a>
            )}
            <Actions offer={offer} />
        </li>
    );
}
