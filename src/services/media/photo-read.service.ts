import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import { photoUrlOf } from './photo-url';

// Each branch is a subquery by primary key that runs only for a use of its kind.
const selectVisible = statement<[photoId: string, photoUrl: string, viewerId: string | null], { id: string }>(`
    select p.id from photos p
    where p.id = $1 and (p.clear_at is null or p.clear_at > now()) and (p.owner_id = $3 or exists (
        select from photo_uses u
        where u.photo_id = $1 and case u.kind
            when 'request' then (
                select merchant_sees(m, r) from part_requests r, merchants m
                where r.id = u.record_id and m.user_id = $3)
            when 'offer' then (select l.photo_url = $2 from live_listings l where l.id = u.record_id) or (
                select r.customer_id = $3 from offers o join part_requests r on r.id = o.request_id
                where o.id = u.record_id)
            when 'conversation' then (
                select $3 in (c.customer_id, c.merchant_id) from conversations c where c.id = u.record_id)
        end))`);

/** A photo is seen by its owner, and by whoever may see something that it is attached to. */
export async function maySeePhoto(db: Queries, photoId: string, viewerId: string | null): Promise<boolean> {
    return (await selectVisible(db, photoId, photoUrlOf(photoId), viewerId)).length > 0;
}
