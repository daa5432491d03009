import { sql } from 'kysely';
import type { Language } from '@contract/language';
import type { Condition } from '@contract/records/offer';
import type { Queries } from '../../config/database';
import type { Job } from '../../config/jobs';
import type { Device } from '../../gateways/push.gateway';
import type { PushJob } from './push-queue';

const PREVIEW_CHARACTERS = 140;

/** What a push is worded from. Which of these are set follows from the job's kind. */
export interface PushFacts {
    jobId: string;
    language: Language;
    devices: Device[];
    requestId: string;
    partName: string;
    car: string;
    offerId: string;
    price: number;
    condition: Condition;
    conversationId: string;
    /** The shop that made the offer, or whoever sent the message. Empty if he has no name. */
    senderName: string;
    messageKind: 'text' | 'image';
    preview: string;
}

/** One query for a whole batch. It leaves out users who are signed in nowhere or have turned notifications off. */
export async function readPushFacts(db: Queries, jobs: Job<PushJob>[]): Promise<PushFacts[]> {
    const rows = JSON.stringify(jobs.map(({ id, data }) => ({ ...data, id })));
    // Not a named statement: a plan made while the tables were small would scan them for ever.
    const { rows: facts } = await sql<PushFacts>`
        select j.id as job_id, u.language, signed_in.devices,
            r.id as request_id, r.part_name,
            concat_ws(' ', case u.language when 'ar' then b.name_ar else b.name_en end, r.model, r.year) as car,
            o.id as offer_id, o.price, o.condition, coalesce(o.conversation_id, c.id) as conversation_id,
            coalesce(case when m.sender_id = c.customer_id
                then (select given_name(name) from users where id = m.sender_id)
                else (select shop_name from merchants where user_id = coalesce(o.merchant_id, m.sender_id))
            end, '') as sender_name,
            m.kind as message_kind, left(m.body, ${PREVIEW_CHARACTERS}) as preview
        from json_to_recordset(${rows}) as j(id uuid, "userId" uuid, "requestId" uuid, "offerId" uuid, "messageId" uuid)
        join users u on u.id = j."userId"
        join lateral (
            select coalesce(
                json_agg(json_build_object('sessionId', s.id, 'token', s.push_token))
                    filter (where s.push_token is not null), '[]') as devices
            from sessions s where s.user_id = u.id and s.expires_at > now() having count(*) > 0
        ) signed_in on true
        left join offers o on o.id = j."offerId"
        left join messages m on m.id = j."messageId"
        left join conversations c on c.id = m.conversation_id
        left join part_requests r on r.id = coalesce(j."requestId", o.request_id, c.request_id)
        left join brands b on b.id = r.brand_id
        where (select push_enabled from merchants where user_id = u.id) is not false`.execute(db);
    return facts;
}
