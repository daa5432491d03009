import type { FeedItem } from '@contract/records/request';
import { statement } from '../../config/statement';
import { rooms } from '../../gateways/live.gateway';
import type { Context } from '../context';
import { feedItemSql, IS_SKIPPED, MATCHES_HALF } from './feed-sql';

/** Those for whom the brand room's broadcast could be wrong. They are left out of it and told apart, or not at all. */
interface Exceptions {
    exceptions: { userId: string; hears: boolean; matchesHalf: boolean }[];
}

function exceptionsSql(hears: string, ...others: string[]): string {
    const userIds = [
        'select r.customer_id',
        'select m.user_id from merchants m where access_just_changed(m)',
        ...others
    ];
    return `(
        select coalesce(json_agg(json_build_object(
            'userId', m.user_id, 'hears', ${hears}, 'matchesHalf', ${MATCHES_HALF})), '[]')
        from merchants m where m.user_id = any (array(${userIds.join(' union ')}))) as exceptions`;
}

const selectOpened = statement<[requestId: string], Exceptions & { item: FeedItem }>(`
    select ${feedItemSql('false', 'null')}::json as item, ${exceptionsSql(
        `merchant_sees(m, r) and not ${IS_SKIPPED}`,
        'select h.merchant_id from merchant_halves h where half_matches(h, r)',
        'select s.merchant_id from request_skips s where s.request_id = r.id'
    )}
    from part_requests r where r.id = $1 and request_is_open(r)`);

const selectGone = statement<[requestId: string], Exceptions>(`
    select ${exceptionsSql('merchant_serves(m, r)')} from part_requests r where r.id = $1`);

const roomsOf = (users: Exceptions['exceptions']): string[] => users.map(({ userId }) => rooms.user(userId));

/** For a new or reopened request, after its transaction commits. It never fails: an event is only a hint. */
export async function announceRequestOpened({ db, live, log }: Context, requestId: string): Promise<void> {
    try {
        for (const { item, exceptions } of await selectOpened(db, requestId)) {
            live.to(rooms.brand(item.brandId)).except(roomsOf(exceptions)).emit('request:new', item);
            for (const matchesHalf of [true, false]) {
                const apart = roomsOf(exceptions.filter((user) => user.hears && user.matchesHalf === matchesHalf));
                // To Socket.IO, no rooms means everyone.
                if (apart.length > 0) live.to(apart).emit('request:new', { ...item, matchesHalf });
            }
        }
    } catch (err) {
        log.warn({ err, requestId }, 'new request not announced');
    }
}

/** For a request that was taken or closed. It never fails either. */
export async function announceRequestGone(
    { db, live, log }: Context,
    { id, brandId }: { id: string; brandId: string }
): Promise<void> {
    try {
        for (const { exceptions } of await selectGone(db, id)) {
            live.to(rooms.brand(brandId)).except(roomsOf(exceptions)).emit('request:gone', { id });
            const apart = roomsOf(exceptions.filter((user) => user.hears));
            if (apart.length > 0) live.to(apart).emit('request:gone', { id });
        }
    } catch (err) {
        log.warn({ err, requestId: id }, 'ended request not announced');
    }
}
