import { createHash } from 'node:crypto';
import type { PartSummary } from '@contract/records/common';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import { CONTACT_PATTERN } from './contacts';
import { modelKeyOf, searchVectorOf, sectionOfPart } from './search.service';
import * as vocabulary from './vocabulary';

/** Raise it with any change to how text is folded or read. A new vocabulary or contact pattern is noticed by itself. */
const RULES_VERSION = 2;
const BATCH = 500;
const edition = createHash('sha256')
    .update(JSON.stringify([RULES_VERSION, vocabulary, CONTACT_PATTERN]))
    .digest('hex');

const selectCurrent = statement<[string], object>('select from search_index where edition = $1');
const saveEdition = statement<[string], never>(
    'insert into search_index (edition) values ($1) on conflict (only_row) do update set edition = $1'
);
const selectRequests = statement<[string | null], PartSummary & { id: string }>(`
    select id, brand_id, model, year, part_name from part_requests
    where id > coalesce($1::uuid, '00000000-0000-0000-0000-000000000000') order by id limit ${BATCH}`);
// A trigger carries the new words on to the listings. A request that was reworded meanwhile is left alone.
const updateRequests = statement<[string], never>(`
    update part_requests r set search = fresh.search::tsvector, model_key = fresh.key, section = fresh.section
    from json_to_recordset($1) fresh (id uuid, model text, "partName" text, search text, key text, section text)
    where r.id = fresh.id and (r.model, r.part_name) = (fresh.model, fresh."partName")
        and (r.search, r.model_key, r.section) <> (fresh.search::tsvector, fresh.key, fresh.section)`);
const selectHalfModels = statement<[], { model: string }>('select distinct model from merchant_halves');
const updateHalves = statement<[string[], string[]], never>(`
    update merchant_halves h set model_key = fresh.key from unnest($1::text[], $2::text[]) fresh (model, key)
    where h.model = fresh.model and h.model_key <> fresh.key`);

/** Re-reads stored text a batch a call, until the index is of this edition. Only rows that differ are written. */
export async function createReindexer(db: Queries): Promise<(() => Promise<void>) | null> {
    if ((await selectCurrent(db, edition)).length > 0) return null;
    let lastId: string | null = null;
    let isDone = false;
    return async () => {
        if (isDone) return;
        const requests = await selectRequests(db, lastId);
        const fresh = requests.map((request) => ({
            ...request,
            search: searchVectorOf(request),
            key: modelKeyOf(request.model),
            section: sectionOfPart(request.partName)
        }));
        await updateRequests(db, JSON.stringify(fresh));
        lastId = requests.at(-1)?.id ?? lastId;
        if (requests.length === BATCH) return;
        const models = (await selectHalfModels(db)).map(({ model }) => model);
        await updateHalves(db, models, models.map(modelKeyOf));
        await saveEdition(db, edition);
        isDone = true;
    };
}
