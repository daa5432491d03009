import type { VNode } from 'preact';
import { cityLabel } from '@contract/cities';
import { availabilityLabels, formatPrice } from '@contract/format';
import type { Availability, PublicListing } from '@contract/records/listing';
import { inLanguage } from '../addresses';
import type { Icon } from '../assets/icons';
import { CarName, PartPicture, TermPills } from '../components/part';
import { Pill, type Tone } from '../components/pieces';
import { formatAge } from '../dates';
import { useVisit } from '../visit';
import { shopWords } from '../words/shop';

const AVAILABILITY_LOOKS: Record<Availability, { tone: Tone; icon: Icon }> = {
    available: { tone: 'success', icon: 'check' },
    reserved: { tone: 'warning', icon: 'clock' },
    sold: { tone: 'danger', icon: 'tag' }
};

export function AvailabilityPill({ availability }: { availability: Availability }): VNode {
    return <Pill {...AVAILABILITY_LOOKS[availability]}>{availabilityLabels[availability][useVisit().language]}</Pill>;
}

function ListingCard({ listing }: { listing: PublicListing }): VNode {
    const { language } = useVisit();
    return (
        <li>
            <a class="card listing" href={inLanguage(`/parts/${listing.id}`, language)}>
                <PartPicture partName={listing.partName} photoUrl={listing.photoUrl} />
                <div>
                    <h3>
                        <bdi>{listing.partName}</bdi>
                    </h3>
                    <p class="secondary">
                        <CarName part={listing} />
                    </p>
                    <p class="pills">
                        {listing.availability !== 'available' && (
                            <AvailabilityPill availability={listing.availability} />
                        )}
                        <TermPills terms={listing} />
                    </p>
                    <p class="price">{formatPrice(listing.price, language)}</p>
                    <p class="muted" data-icon="pin">
                        {' '}
                        <bdi>{cityLabel(listing.city, language)}</bdi>
                        {` · ${formatAge(listing.createdAt, language)}`}
                    </p>
                </div>
            </a>
        </li>
    );
}

export function ListingCards({ listings }: { listings: PublicListing[] }): VNode {
    return (
        <ul class="listings">
            {listings.map((listing) => (
                <ListingCard listing={listing} />
            ))}
        </ul>
    );
}

export function SimilarParts({ listings }: { listings: PublicListing[] }): VNode | null {
    const words = shopWords[useVisit().language];
    if (listings.length === 0) return null;
    return (
        <section class="section stack">
            <h2>{words.similar}</h2>
            <ListingCards listings={listings} />
        </section>
    );
}
