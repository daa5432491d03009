import type { InputOf } from '@contract/endpoints/endpoint';
import type { shopEndpoints } from '@contract/endpoints/shop';
import type { Half, Merchant } from '@contract/records/account';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { requireActiveBrands } from '../reference/brand.service';
import { found, Refusal } from '../refusal';
import { modelKeyOf } from '../search/search.service';
import type { Caller } from '../session/caller';
import { readShop } from './shop-read.service';

export type NewShop = InputOf<typeof shopEndpoints.openShop>;
type ShopChange = InputOf<typeof shopEndpoints.editShop>;

const makeMerchant = statement<[userId: string, ownerName: string], never>(`
    update users
    set role = case role when 'customer' then 'merchant' else role end, name = coalesce(nullif(name, ''), $2)
    where id = $1`);

const lockShop = statement<[userId: string], unknown>('select from merchants where user_id = $1 for no key update');

const deleteHalves = statement<[userId: string], never>('delete from merchant_halves where merchant_id = $1');

const insertHalves = statement<[userId: string, halves: string], never>(`
    insert into merchant_halves (merchant_id, position, brand_id, model, model_key, year_from, year_to, section)
    select $1, h.* from json_to_recordset($2) as h (position integer, "brandId" text, model text, "modelKey" text,
        "yearFrom" integer, "yearTo" integer, section text)`);

/** A brand that he already has may stay after it is made inactive. */
async function requireChoosableBrands(db: Queries, change: ShopChange, before?: Merchant): Promise<void> {
    const brandsOf = (halves: Half[] = []): string[] => halves.map(({ brandId }) => brandId);
    const held = new Set([...(before?.brandIds ?? []), ...brandsOf(before?.halves)]);
    const added = (brandIds: string[] = []): string[] => brandIds.filter((brandId) => !held.has(brandId));
    await requireActiveBrands(db, added(change.brandIds), 'brandIds');
    await requireActiveBrands(db, added(brandsOf(change.halves)), 'halves');
}

async function replaceHalves(db: Queries, userId: string, halves: Half[]): Promise<void> {
    const rows = halves.map((half, position) => ({ ...half, position, modelKey: modelKeyOf(half.model) }));
    await deleteHalves(db, userId);
    await insertHalves(db, userId, JSON.stringify(rows));
}

export function openShop({ db }: Context, { userId }: Pick<Caller, 'userId'>, input: NewShop): Promise<Merchant> {
    const { halves, ...fields } = input;
    return db.transaction().execute(async (tx) => {
        await requireChoosableBrands(tx, input);
        const opened = await tx
            .insertInto('merchants')
            .values({ userId, ...fields })
            .onConflict((conflict) => conflict.doNothing())
            .returning('userId')
            .executeTakeFirst();
        if (!opened) throw new Refusal('shop_exists');
        await makeMerchant(tx, userId, fields.ownerName);
        if (halves) await replaceHalves(tx, userId, halves);
        return found(await readShop(tx, userId));
    });
}

/** A trigger on the table tells his sockets of changed brands. */
export function editShop({ db }: Context, { userId }: Caller, change: ShopChange): Promise<Merchant> {
    const { halves, ...fields } = change;
    return db.transaction().execute(async (tx) => {
        await lockShop(tx, userId);
        await requireChoosableBrands(tx, change, found(await readShop(tx, userId)));
        if (Object.keys(fields).length > 0)
            await tx.updateTable('merchants').set(fields).where('userId', '=', userId).execute();
        if (halves) await replaceHalves(tx, userId, halves);
        return found(await readShop(tx, userId));
    });
}
