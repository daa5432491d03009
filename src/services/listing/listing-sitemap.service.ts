import { statement } from '../../config/statement';
import type { Context } from '../context';
import type { Position } from '../paging';

export interface SitemapEntry {
    id: string;
    updatedAt: string;
}

// Small files keep each call short. The protocol allows a file 50,000 addresses, and a listing has one in each
// language. The gap between these two leaves room for what is listed before the files are divided again.
const LISTINGS_PER_FILE = 1000;
const MOST_PER_FILE = 20_000;
const DIVISION_KEPT_MS = 10 * 60_000;

const NO_ID = '00000000-0000-0000-0000-000000000000';
const [BEGINNING, END] = [
    { time: '-infinity', id: NO_ID },
    { time: 'infinity', id: NO_ID }
];

// Oldest first, so that a new listing changes only the last file.
const selectStarts = statement<[], Position>(`
    select iso_time(created_at) as time, id
    from (select created_at, id, row_number() over (order by created_at, id) as place from live_listings) placed
    where place % ${LISTINGS_PER_FILE} = 1 and place > 1 order by place`);

const selectEntries = statement<[fromTime: string, fromId: string, toTime: string, toId: string], SitemapEntry>(`
    select id, iso_time(updated_at) as updated_at from live_listings
    where (created_at, id) >= ($1, $2) and (created_at, id) < ($3, $4) order by created_at, id limit ${MOST_PER_FILE}`);

let division = { madeAt: -Infinity, starts: Promise.resolve<Position[]>([]) };

/** Dividing reads every listing, so only where the files start is kept for a while. What they hold is read afresh. */
async function fileStarts({ db }: Context): Promise<Position[]> {
    if (performance.now() - division.madeAt > DIVISION_KEPT_MS) {
        division = { madeAt: performance.now(), starts: selectStarts(db) };
        division.starts.catch(() => (division.madeAt = -Infinity));
    }
    return [BEGINNING, ...(await division.starts)];
}

export async function countSitemapFiles(context: Context): Promise<number> {
    return (await fileStarts(context)).length;
}

/** Files count from 1. Null if there is no such file. */
export async function listSitemapEntries(context: Context, number: number): Promise<SitemapEntry[] | null> {
    const [from, to = END] = (await fileStarts(context)).slice(number - 1);
    return from ? selectEntries(context.db, from.time, from.id, to.time, to.id) : null;
}
