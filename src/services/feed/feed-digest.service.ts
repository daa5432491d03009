import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { queuePushes } from '../push/push-queue';
import { IS_PRICED, IS_SKIPPED } from './feed-sql';
import { isQuietInCairo } from './quiet-hours';

const MERCHANTS_A_TURN = 250;

const takeTurn = statement<[], { isMine: boolean }>(
    `select pg_try_advisory_xact_lock(hashtext('feed digest')) as is_mine`
);

const numberArrivals = statement<[], { round: string }>(`
    with numbered as (
        update request_arrivals set round = (select nextval('digest_rounds')) where round is null returning round)
    select round from numbered limit 1`);

// A merchant's row is written when he starts to wait, not for every request: they are counted when the push goes.
const markWaiting = statement<[round: string], never>(`
    with arrived as materialized (
        select request_id as id, brand_id from request_arrivals where round = $1),
    with_half as materialized (
        select h.merchant_id from arrived, part_requests r, merchant_halves h, merchants m
        where r.id = arrived.id and half_matches(h, r) and m.user_id = h.merchant_id and merchant_sees(m, r))
    insert into feed_digests as d (merchant_id, waiting_since, has_half)
    select m.user_id, $1, m.user_id in (select * from with_half)
    from merchants m left join feed_digests before on before.merchant_id = m.user_id
    where m.push_enabled and m.brand_ids && array(select distinct brand_id from arrived)
        and (before.waiting_since is null or not before.has_half and m.user_id in (select * from with_half))
    on conflict (merchant_id) do update
    set waiting_since = coalesce(d.waiting_since, excluded.waiting_since), has_half = excluded.has_half`);

const forgetArrivals = statement<[round: string], never>(`
    delete from request_arrivals where round < (select coalesce(min(waiting_since), $1::bigint + 1) from feed_digests)`);

// The count leaves out what has meanwhile ended, or what he has skipped or priced.
const takeDue = statement<[now: Date], { userId: string; requestId: string | null; count: number }>(`
    with due as (
        select merchant_id, waiting_since from feed_digests
        where waiting_since is not null and (has_half or pushed_at <= $1::timestamptz - interval '15 minutes')
        limit ${MERCHANTS_A_TURN}),
    counted as (
        select m.user_id, news.* from due join merchants m on m.user_id = due.merchant_id, lateral (
            select count(*)::integer as count, (array_agg(r.id order by r.expires_at desc, r.id desc))[1] as request_id
            from request_arrivals a, lateral (select * from part_requests where id = a.request_id offset 0) r
            where m.push_enabled and a.round >= due.waiting_since and a.brand_id = any (m.brand_ids)
                and merchant_sees(m, r) and not ${IS_SKIPPED} and not ${IS_PRICED}) news)
    update feed_digests d
    set waiting_since = null, has_half = false, pushed_at = case when count > 0 then $1 else d.pushed_at end
    from counted where d.merchant_id = counted.user_id
    returning user_id, request_id, count`);

async function noteArrivals(tx: Queries): Promise<void> {
    for (const { round } of await numberArrivals(tx)) {
        await markWaiting(tx, round);
        await forgetArrivals(tx, round);
    }
}

/** One transaction, so a crash loses no count and doubles no push. Says whether more merchants may be due. */
function runTurn(context: Context, now: Date): Promise<boolean> {
    return context.db.transaction().execute(async (tx) => {
        if (!(await takeTurn(tx))[0]?.isMine) return false;
        await noteArrivals(tx);
        if (isQuietInCairo(now)) return false;
        const due = await takeDue(tx, now);
        const pushes = due.flatMap(({ requestId, ...push }) =>
            requestId ? [{ kind: 'new_requests' as const, requestId, ...push }] : []
        );
        await queuePushes(context, tx, pushes);
        return due.length === MERCHANTS_A_TURN;
    });
}

/** Queues one push, with a count, for each merchant who has new requests and may be disturbed at `now`. */
export async function queueDueDigests(context: Context, now: Date): Promise<void> {
    while (await runTurn(context, now));
}
