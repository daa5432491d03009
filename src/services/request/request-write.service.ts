import type { InputOf } from '@contract/endpoints/endpoint';
import type { requestEndpoints } from '@contract/endpoints/request';
import type { PartRequest } from '@contract/records/request';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { announceRequestOpened } from '../feed/feed-live.service';
import { spendAllowance } from '../limit/limit.service';
import { attachPhotos } from '../media/photo-write.service';
import { requireActiveBrands } from '../reference/brand.service';
import { found } from '../refusal';
import { modelKeyOf, searchVectorOf, sectionOfPart } from '../search/search.service';
import type { Caller } from '../session/caller';

export type NewRequest = InputOf<typeof requestEndpoints.postRequest>;

const selectRepeat = statement<[customerId: string, clientId: string], { request: PartRequest }>(
    'select request_json(r) as request from part_requests r where r.customer_id = $1 and r.client_id = $2'
);

const insertRequest = statement<[customerId: string, fields: string], { request: PartRequest }>(`
    with posted as (
        insert into part_requests as r (customer_id, brand_id, model, year, part_name, description, vin, photo_urls,
            city, client_id, search, model_key, section)
        select $1, f.* from json_to_record($2) as f ("brandId" text, model text, year integer, "partName" text,
            description text, vin text, "photoUrls" text[], city text, "clientId" text, search tsvector,
            "modelKey" text, section text)
        on conflict (customer_id, client_id) where client_id is not null do nothing
        returning r.id, r.brand_id, request_json(r) as request),
    arrived as (insert into request_arrivals (request_id, brand_id) select id, brand_id from posted)
    select request from posted`);

async function firstResult(db: Queries, customerId: string, clientId?: string): Promise<PartRequest | undefined> {
    return clientId === undefined ? undefined : (await selectRepeat(db, customerId, clientId))[0]?.request;
}

export async function postRequest(
    context: Context,
    { userId }: Pick<Caller, 'userId'>,
    input: NewRequest
): Promise<PartRequest> {
    const { db } = context;
    const repeat = await firstResult(db, userId, input.clientId);
    if (repeat) return repeat;
    await requireActiveBrands(db, [input.brandId], 'brandId');
    await spendAllowance(context, 'partRequests', userId);

    const fields = {
        ...input,
        search: searchVectorOf(input),
        modelKey: modelKeyOf(input.model),
        section: sectionOfPart(input.partName)
    };
    const request = await db.transaction().execute(async (tx) => {
        const [row] = await insertRequest(tx, userId, JSON.stringify(fields));
        if (row) await attachPhotos(tx, userId, input.photoUrls, { requestId: row.request.id });
        return row?.request;
    });
    // A double tap: the other call came first.
    if (!request) return found(await firstResult(db, userId, input.clientId));

    void announceRequestOpened(context, request.id);
    return request;
}
