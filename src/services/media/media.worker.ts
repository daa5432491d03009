import { statement } from '../../config/statement';
import { removePhotoFiles } from '../../gateways/media.gateway';
import type { Context } from '../context';

const PAUSE_MS = 5000;
const BATCH = 100;

const deleteDuePhotos = statement<[], { id: string }>(`
    delete from photos
    where id = any (array(select id from photos where clear_at <= now() limit ${BATCH} for update skip locked))
    returning id`);

/** The rows go only if the files did, so a crash or a disk error leaves them for the next round. */
function clearBatch({ db, settings }: Context): Promise<number> {
    return db.transaction().execute(async (tx) => {
        const due = await deleteDuePhotos(tx);
        await Promise.all(due.map(({ id }) => removePhotoFiles(settings, id)));
        return due.length;
    });
}

/** Clears uploads that nothing has used for a day, and the photos of erased users. */
export function startMediaWork(context: Context): void {
    context.chores.repeat('clear photos', PAUSE_MS, async () => {
        while ((await clearBatch(context)) === BATCH);
    });
}
