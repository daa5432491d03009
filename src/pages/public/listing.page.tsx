import type { VNode } from 'preact';
import { cityLabel } from '@contract/cities';
import { availabilityLabels, conditionLabels, formatPrice, formatWarranty } from '@contract/format';
import type { PublicListing } from '@contract/records/listing';
import { askAddress, inLanguage } from '../addresses';
import { Layout } from '../components/layout';
import { CarName, PartPicture } from '../components/part';
import { BackLink, EmptyState } from '../components/pieces';
import { formatDate } from '../dates';
import { brandName, partTitle, useVisit } from '../visit';
import { commonWords } from '../words/common';
import { shopWords } from '../words/shop';
import { AvailabilityPill, SimilarParts } from './listing-cards';
import { ProductData } from './product-data';

function Summary({ listing }: { listing: PublicListing }): VNode {
    const { language } = useVisit();
    const words = shopWords[language];
    const hints = { available: words.askHint, reserved: words.reservedHint, sold: words.soldHint };
    const facts = [
        [commonWords[language].condition, conditionLabels[listing.condition][language]],
        [
            words.warranty,
            listing.warrantyDays === null ? words.notStated : formatWarranty(listing.warrantyDays, language)
        ],
        [words.shopCity, cityLabel(listing.city, language)],
        [words.pricedOn, formatDate(listing.updatedAt, language)]
    ];
    return (
        <div class="card panel stack">
            <h1>
                <bdi>{listing.partName}</bdi>{' '}
                <span>
                    <CarName part={listing} />
                </span>
            </h1>
            <p class="row spread">
                <span class="price large">{formatPrice(listing.price, language)}</span>
                <AvailabilityPill availability={listing.availability} />
            </p>
            <a class="button gold" href={askAddress(listing)}>
                {words.askForThis}
            </a>
            <p class="muted">{hints[listing.availability]}</p>
            <dl class="facts">
                {facts.map(([name, value]) => (
                    <div>
                        <dt>{name}</dt>
                        <dd>
                            <bdi>{value}</bdi>
                        </dd>
                    </div>
                ))}
            </dl>
        </div>
    );
}

export function ListingPage({ listing, similar }: { listing: PublicListing; similar: PublicListing[] }): VNode {
    const visit = useVisit();
    const { language } = visit;
    const words = shopWords[language];
    const name = partTitle(visit, listing);
    const price = formatPrice(listing.price, language);
    const availability = availabilityLabels[listing.availability][language];
    const description = [
        price,
        conditionLabels[listing.condition][language],
        cityLabel(listing.city, language),
        availability
    ].join(' · ');
    return (
        <Layout
            title={`${name} · ${price}${listing.availability === 'available' ? '' : ` · ${availability}`}`}
            description={description}
            path={`/parts/${listing.id}`}
            image={listing.photoUrl}
            ogType="product"
            metadata={<ProductData listing={listing} description={description} />}
            section="parts"
            indexed
        >
            <div class="wrap">
                <BackLink href={inLanguage(`/parts?brandId=${listing.brandId}`, language)}>
                    {words.partsOf(brandName(visit, listing.brandId))}
                </BackLink>
                <article class="detail">
                    {listing.photoUrl ? (
                        <a href={listing.photoUrl}>
                            <img class="picture" src={listing.photoUrl} alt={name} />
                        </a>
                    ) : (
                        <figure>
                            <PartPicture partName={listing.partName} />
                            <figcaption class="muted">{words.noPhoto}</figcaption>
                        </figure>
                    )}
                    <Summary listing={listing} />
                </article>
                <SimilarParts listings={similar} />
            </div>
        </Layout>
    );
}

/** Says nothing of the hidden listing itself. */
export function ListingGonePage({ path, similar }: { path: string; similar: PublicListing[] }): VNode {
    const { language } = useVisit();
    const words = shopWords[language];
    return (
        <Layout title={words.gone} description={words.goneHint} path={path} section="parts">
            <div class="wrap page">
                <EmptyState heading="h1" icon="tag" title={words.gone} hint={words.goneHint}>
                    <a class="button gold" href={askAddress({})}>
                        {commonWords[language].ask}
                    </a>
                    <a class="button quiet" href={inLanguage('/parts', language)}>
                        {commonWords[language].browse}
                    </a>
                </EmptyState>
                <SimilarParts listings={similar} />
            </div>
        </Layout>
    );
}
