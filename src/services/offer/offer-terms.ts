import type * as z from 'zod';
import type { offerTermsInput } from '@contract/endpoints/offer';

/** A term that is left out stays as it is; null clears it. */
export type OfferTerms = Partial<z.output<typeof offerTermsInput>>;

/** The terms as JSON keyed by column, as `edit_offer` and `price_request` take them. */
export function termColumns({ price, condition, warrantyDays, note, photoUrls }: OfferTerms): string {
    return JSON.stringify({ price, condition, warranty_days: warrantyDays, note, photo_urls: photoUrls });
}
