import type { Brand } from '@contract/records/common';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import { Refusal } from '../refusal';

const selectBrands = statement<[], { brands: Brand[] }>(`
    select json_agg(json_build_object('id', id, 'name_en', name_en, 'name_ar', name_ar, 'active', active)
        order by position) as brands
    from brands`);

export async function listBrands(db: Queries): Promise<Brand[]> {
    return (await selectBrands(db))[0]?.brands ?? [];
}

/** An inactive brand stays on the records that have it, but cannot be newly chosen. */
export async function requireActiveBrands(db: Queries, brandIds: string[], field: string): Promise<void> {
    if (brandIds.length === 0) return;
    const active = await db
        .selectFrom('brands')
        .select('id')
        .where('id', 'in', brandIds)
        .where('active', '=', true)
        .execute();
    if (active.length < new Set(brandIds).size)
        throw new Refusal('invalid_input', { fields: { [field]: 'brand_unknown' } });
}
