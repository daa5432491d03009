import { quoted } from './term';

type Filter = 'brand' | 'city' | 'condition' | 'availability';

/** What the index word for any value of a filter starts with. */
export const filterPrefix = (name: Filter): string => `=${name}:`;

/** A filter, as a word of the index. listing_for() in the database adds all but the brand's. */
export function filterQuery(name: Filter, value: string): string {
    return quoted(filterPrefix(name) + value);
}
