import { statement } from '../../config/statement';
import type { Context } from '../context';
import { attachPhotos, storePhoto } from '../media/photo-write.service';
import { found } from '../refusal';
import { postRequest } from '../request/request-write.service';
import { openShop } from '../shop/shop-write.service';
import { customers, halves, requests, shops, type SampleRequest, type Story } from './sample-data';
import { draw } from './sample-drawings';

interface SampleOffer {
    id: string;
    merchantId: string;
    conversationId: string;
}

// Triggers add each offer's listing, thread and event, as they do for the API.
const insertOffer = statement<[string, string, number, number | null, string[], number], SampleOffer>(`
    insert into offers (request_id, merchant_id, price, condition, warranty_days, photo_urls, created_at, updated_at)
    select $1, $2, $3, 'used_original', $4, $5, moment, moment from (select now() - $6 * interval '1 minute') past (moment)
    returning id, merchant_id, conversation_id`);
const moveOffer = statement<[string, string], never>('update offers set status = $2 where id = $1');
const insertMessage = statement<[string, string, string], never>(
    `insert into messages (conversation_id, sender_id, kind, body) values ($1, $2, 'text', $3)`
);
const ageRequest = statement<[string, number], never>(`
    update part_requests
    set created_at = created_at - $2 * interval '1 minute', expires_at = expires_at - $2 * interval '1 minute'
    where id = $1`);

const WARRANTIES = [14, 30, null, 7];

async function addUser({ db }: Context, phone: string, name: string): Promise<string> {
    return (await db.insertInto('users').values({ phone, name }).returning('id').executeTakeFirstOrThrow()).id;
}

async function addShops(context: Context): Promise<string[]> {
    const ids: string[] = [];
    for (const shop of shops) {
        const userId = await addUser(context, shop.phone, shop.ownerName);
        await openShop(context, { userId }, { ...shop, pushEnabled: false, halves: ids.length === 0 ? halves : [] });
        ids.push(userId);
    }
    await context.db.updateTable('merchants').set({ status: 'approved' }).where('userId', 'in', ids).execute();
    return ids;
}

async function photosOf(context: Context, ownerId: string, { drawing }: Story, wall: number): Promise<string[]> {
    return drawing ? [(await storePhoto(context, ownerId, await draw(drawing, wall))).url] : [];
}

async function addRequest(
    context: Context,
    shopIds: string[],
    { userId, city }: { userId: string; city: string },
    [brandId, model, year, partName, story = {}]: SampleRequest,
    minutesOld: number
): Promise<void> {
    const { db } = context;
    const photoUrls = story.prices ? [] : await photosOf(context, userId, story, 0);
    const fields = {
        brandId,
        model,
        year,
        partName,
        city,
        description: story.description ?? null,
        vin: null,
        photoUrls
    };
    const { id } = await postRequest(context, { userId }, fields);
    let first: SampleOffer | undefined;
    for (const [place, shopId] of shopIds.entries()) {
        const price = story.prices?.[place];
        if (!price) continue;
        const photos = await photosOf(context, shopId, story, place);
        const pricedAgo = Math.round(minutesOld * (0.9 - place / 10));
        const offer = found(
            (await insertOffer(db, id, shopId, price, WARRANTIES[place] ?? null, photos, pricedAgo))[0]
        );
        await attachPhotos(db, shopId, photos, { offerId: offer.id });
        first ??= offer;
    }
    if (first) {
        for (const [turn, body] of (story.chat ?? []).entries())
            await insertMessage(db, first.conversationId, turn % 2 === 0 ? userId : first.merchantId, body);
        for (const status of story.moves ?? []) await moveOffer(db, first.id, status);
    }
    await ageRequest(db, id, story.daysOld ? story.daysOld * 24 * 60 : minutesOld);
}

/** A small market for a trial, with requests from minutes to days old. */
export async function addSampleMarket(context: Context): Promise<void> {
    const shopIds = await addShops(context);
    const askers: { userId: string; city: string }[] = [];
    for (const { phone, name, city } of customers) askers.push({ userId: await addUser(context, phone, name), city });
    for (const [place, request] of requests.entries())
        await addRequest(context, shopIds, found(askers[place % askers.length]), request, 4 + 3 * place * (place + 2));
    // Pushes were off, so that filling the market notified nobody.
    await context.db.updateTable('merchants').set({ pushEnabled: true }).where('userId', 'in', shopIds).execute();
}
