import type { VNode } from 'preact';
import type { Availability, PublicListing } from '@contract/records/listing';
import type { Condition } from '@contract/records/offer';
import { inLanguage } from '../addresses';
import { brandName, partTitle, useVisit } from '../visit';

const SCHEMA = 'https://schema.org';
const CONDITIONS: Record<Condition, string> = {
    used_original: 'UsedCondition',
    new: 'NewCondition',
    refurbished: 'RefurbishedCondition'
};
const AVAILABILITIES: Record<Availability, string> = { available: 'InStock', reserved: 'Reserved', sold: 'SoldOut' };

/** A script's text is not HTML-escaped, so JSON's own escapes keep a part's name from closing the element. */
function scriptJson(data: unknown): string {
    return JSON.stringify(data).replace(/[<>&]/g, (character) => `\\u00${character.charCodeAt(0).toString(16)}`);
}

/** The listing for link previews and search engines. */
export function ProductData({ listing, description }: { listing: PublicListing; description: string }): VNode {
    const visit = useVisit();
    const product = {
        '@context': SCHEMA,
        '@type': 'Product',
        name: partTitle(visit, listing),
        description,
        sku: listing.id,
        image: listing.photoUrl ? visit.origin + listing.photoUrl : undefined,
        brand: { '@type': 'Brand', name: brandName(visit, listing.brandId) },
        offers: {
            '@type': 'Offer',
            url: visit.origin + inLanguage(`/parts/${listing.id}`, visit.language),
            price: listing.price,
            priceCurrency: 'EGP',
            itemCondition: `${SCHEMA}/${CONDITIONS[listing.condition]}`,
            availability: `${SCHEMA}/${AVAILABILITIES[listing.availability]}`
        }
    };
    return (
        <>
            <meta property="product:price:amount" content={String(listing.price)} />
            <meta property="product:price:currency" content="EGP" />
            <meta name="twitter:card" content="summary_large_image" />
            <script type="application/ld+json" dangerouslySetInnerHTML={{ __html: scriptJson(product) }} />
        </>
    );
}
