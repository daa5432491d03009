import { statement } from '../../config/statement';
import type { Context } from '../context';
import { CONTACT_PATTERN } from './contacts';
import { createReindexer } from './reindex.service';

// A trigger masks the stored listings by a new pattern.
const saveContactPattern = statement<[string], never>('update contact_rule set pattern = $1 where pattern <> $1');

// Reads apply expiry themselves. These only take dead rows out of the indexes, which would otherwise fill with them.
const retireListings = statement<[], never>(`
    update public_listings set state = 'hidden' where id in (
        select id from public_listings where state = 'live' and expires_at <= now() limit 5000 for update skip locked)`);

const retireRequests = statement<[], never>(`
    update part_requests set is_searchable = false where id in (
        select id from part_requests where status = 'open' and is_searchable and expires_at <= now()
        limit 5000 for no key update skip locked)`);

export async function startSearchWork({ db, chores }: Context): Promise<void> {
    await saveContactPattern(db, CONTACT_PATTERN);
    const reindexBatch = await createReindexer(db);
    if (reindexBatch) chores.repeat('re-indexing', 100, reindexBatch);
    chores.repeat('expired listings', 5 * 60_000, () => retireListings(db));
    chores.repeat('expired requests', 5 * 60_000, () => retireRequests(db));
}
