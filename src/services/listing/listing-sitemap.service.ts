import { statement } from '../../config/statement';
import type { Context } from '../context';

export interface SitemapEntry {
    id: string;
    updatedAt: string;
}

const selectCount = statement<[], { count: number }>('select count(*)::integer from live_listings');

// Oldest first, so that a new listing changes only the last file.
const selectEntries = statement<[number, number], SitemapEntry>(`
    select id, iso_time(updated_at) as updated_at
    from (select id, updated_at from live_listings order by created_at, id offset $1 limit $2) entries`);

export async function countLiveListings({ db }: Context): Promise<number> {
    return (await selectCount(db))[0]?.count ?? 0;
}

export function listSitemapEntries({ db }: Context, offset: number, limit: number): Promise<SitemapEntry[]> {
    return selectEntries(db, offset, limit);
}
