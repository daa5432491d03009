import type { Merchant } from '@contract/records/account';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';

const selectShop = statement<[userId: string], Merchant>(`
    select m.user_id, m.shop_name, m.owner_name, m.phone, m.city, m.lat, m.lng, m.brand_ids, m.status,
        m.push_enabled, m.rating,
        (select coalesce(json_agg(json_build_object('brandId', h.brand_id, 'model', h.model,
                'yearFrom', h.year_from, 'yearTo', h.year_to, 'section', h.section) order by h.position), '[]')
            from merchant_halves h where h.merchant_id = m.user_id) as halves
    from merchants m
    where m.user_id = $1`);

export async function readShop(db: Queries, userId: string): Promise<Merchant | null> {
    return (await selectShop(db, userId))[0] ?? null;
}
