import { statement } from '../../config/statement';
import type { Context } from '../context';
import { ACCESS_COLUMNS, requireVisible, type RequestAccess } from '../request/request-access';
import type { Caller } from '../session/caller';

type Values = [merchantId: string, requestId: string];

const ACCESS = `select ${ACCESS_COLUMNS} from merchants m, part_requests r where m.user_id = $1 and r.id = $2`;

// A request lives 14 days, so an older skip hides nothing any more.
const insertSkip = statement<Values, RequestAccess>(`
    with access as (${ACCESS}),
    added as (
        insert into request_skips (merchant_id, request_id) select $1, $2 from access where serves and is_open
        on conflict do nothing),
    forgotten as (delete from request_skips where merchant_id = $1 and skipped_at < now() - interval '15 days')
    select * from access`);

const deleteSkip = statement<Values, RequestAccess>(`
    with removed as (delete from request_skips where merchant_id = $1 and request_id = $2) ${ACCESS}`);

export async function skipRequest({ db }: Context, { userId }: Caller, requestId: string): Promise<void> {
    requireVisible((await insertSkip(db, userId, requestId))[0]);
}

export async function restoreRequest({ db }: Context, { userId }: Caller, requestId: string): Promise<void> {
    requireVisible((await deleteSkip(db, userId, requestId))[0]);
}
