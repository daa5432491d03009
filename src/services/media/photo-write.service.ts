import { randomUUID } from 'node:crypto';
import { thumbnailOf, type UploadedPhoto } from '@contract/media';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import { writePhotoFiles } from '../../gateways/media.gateway';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { encodePhoto } from './photo-encoding';
import { photoIdOf, photoUrlOf } from './photo-url';

export type PhotoTarget = { requestId: string } | { offerId: string } | { conversationId: string };

const insertPhoto = statement<[id: string, ownerId: string], never>(
    'insert into photos (id, owner_id) values ($1, $2)'
);

// A photo whose time has come may have lost its files already, so it cannot be saved any more.
const claimPhotos = statement<[ownerId: string, ids: string[], kind: string, recordId: string], { id: string }>(`
    with own as (
        select id from photos
        where id = any ($2::uuid[]) and owner_id = $1 and (clear_at is null or clear_at > clock_timestamp())
        order by id for no key update
    ), kept as (
        update photos set clear_at = null where id in (select id from own)
    ), used as (
        insert into photo_uses (photo_id, kind, record_id) select id, $3::text, $4::uuid from own on conflict do nothing
    )
    select id from own`);

/** Returns once the files are on disk. Call it outside any transaction. */
export async function storePhoto(context: Context, ownerId: string, bytes: Buffer): Promise<UploadedPhoto> {
    const files = await encodePhoto(bytes);
    const id = randomUUID();
    // The row comes first: after a crash in between, it is what gets the files cleared.
    await insertPhoto(context.db, id, ownerId);
    await writePhotoFiles(context.settings, id, files);
    const url = photoUrlOf(id);
    return { url, thumbnailUrl: thumbnailOf(url) };
}

function useOf(target: PhotoTarget): [kind: string, recordId: string] {
    if ('requestId' in target) return ['request', target.requestId];
    return 'offerId' in target ? ['offer', target.offerId] : ['conversation', target.conversationId];
}

/** Call it in the transaction that saves the record, with all of the record's photos. Repeating it is harmless. */
export async function attachPhotos(
    tx: Queries,
    ownerId: string,
    urls: readonly string[],
    target: PhotoTarget
): Promise<void> {
    if (urls.length === 0) return;
    const ids = [...new Set(urls)].map(photoIdOf);
    const claimed = await claimPhotos(tx, ownerId, ids, ...useOf(target));
    if (claimed.length === ids.length) return;
    const field = 'conversationId' in target ? 'imageUrl' : 'photoUrls';
    throw new Refusal('invalid_input', { fields: { [field]: 'photo_unknown' } });
}
