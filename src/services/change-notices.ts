import { statement } from '../config/statement';
import type { Context } from './context';

/** Keyed by the topic that a trigger writes into `change_notices`. Notices are hints for sockets: a crash can drop one. */
export type NoticeHandlers = Record<string, (context: Context, subjectId: string) => Promise<void>>;

const takeNotices = statement<[], { topic: string; subjectId: string }>(`
    delete from change_notices
    where id in (select id from change_notices order by id limit 200 for update skip locked)
    returning topic, subject_id`);

/** One server takes each notice; what it then does to sockets reaches the others through the adapter. */
export function followChangeNotices(context: Context, handlers: NoticeHandlers): void {
    context.chores.repeat('change notices', 500, async () => {
        for (const { topic, subjectId } of await takeNotices(context.db)) {
            await handlers[topic]?.(context, subjectId).catch((err: unknown) =>
                context.log.warn({ err, topic }, 'change notice failed')
            );
        }
    });
}
