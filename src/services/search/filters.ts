import { quoted } from './term';

type Filter = 'brand' | 'city' | 'condition' | 'availability';

/** A filter, as a word of the index. listing_for() in the database adds all but the brand's. */
export function filterQuery(name: Filter, value: string): string {
    return quoted(`=${name}:${value}`);
}
