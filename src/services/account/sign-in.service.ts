import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { isEmail } from '@contract/input/contact';
import type { Language } from '@contract/language';
import { statement } from '../../config/statement';
import type { CodeSender } from '../../gateways/code.gateway';
import type { Context } from '../context';
import { spendAllowance } from '../limit/limit.service';
import { found, Refusal } from '../refusal';
import { openSession, type NewSession } from '../session/session-write.service';
import { CODE_MINUTES, issueCode, redeemCode, withdrawCode } from './code.service';

/** Who is asking, before he is known. */
export interface Visitor {
    address: string;
    language: Language;
}

export interface SignedIn extends NewSession {
    userId: string;
}

// The Arabic text stays within the 70 characters of one SMS.
const wording: Record<Language, (code: string) => { subject: string; text: string }> = {
    en: (code) => ({
        subject: 'Your Spare Parts sign-in code',
        text: `Your Spare Parts code is ${code}. It works for ${CODE_MINUTES} minutes. Give it to nobody.`
    }),
    ar: (code) => ({
        subject: 'كود دخول سوق قطع الغيار',
        text: `كود سوق قطع الغيار: ${code}\nصالح ${CODE_MINUTES} دقايق. ما تديهوش لحد.`
    })
};

// The update changes nothing. It locks the row, so that a deletion request cannot miss the new session.
const userBy = (column: string, index: string): string => `
    insert into users (${column}, language) values ($1, $2)
    on conflict ${index} do update set ${column} = excluded.${column}
    returning id`;
const userByPhone = statement<[string, Language], { id: string }>(userBy('phone', `(phone) where phone <> ''`));
const userByEmail = statement<[string, Language], { id: string }>(userBy('email', '(email)'));

const selectDeletion = statement<[userId: string], unknown>(
    `select from deletion_requests where user_id = $1 and status = 'received'`
);

function senderFor({ codeSenders, settings }: Context, identifier: string): CodeSender {
    if (isEmail(identifier)) {
        if (!codeSenders.email) throw new Refusal('use_phone');
        return codeSenders.email;
    }
    const country = parsePhoneNumberFromString(identifier)?.country ?? '';
    if (!codeSenders.phone || !settings.SMS_COUNTRIES.includes(country)) throw new Refusal('use_email');
    return codeSenders.phone;
}

/** Never reads the users, so neither the reply nor its timing says whether an account exists. */
export async function requestSignInCode(context: Context, visitor: Visitor, identifier: string): Promise<void> {
    const send = senderFor(context, identifier);
    await spendAllowance(context, 'codes', visitor.address);
    const code = await issueCode(context, identifier);
    try {
        await send({ to: identifier, code, ...wording[visitor.language](code) });
    } catch (error) {
        // A mail server's refusal quotes the address, so its code is logged in place of its words.
        const { code: cause, message } = error as NodeJS.ErrnoException;
        context.log.error({ cause: cause ?? message, byEmail: isEmail(identifier) }, 'sign-in code not sent');
        await withdrawCode(context, identifier, code);
        throw new Refusal('unavailable', { retryAfterSeconds: 1 });
    }
}

/** Opens a session, for a new user if the phone or e-mail is new. */
export async function verifySignInCode(
    context: Context,
    { language }: Visitor,
    { identifier, code }: { identifier: string; code: string }
): Promise<SignedIn> {
    // A refusal is returned, since throwing it would roll back the try that it used.
    const outcome = await context.db.transaction().execute(async (tx) => {
        if (!(await redeemCode(context, tx, identifier, code))) return new Refusal('code_wrong');
        const [user] = await (isEmail(identifier) ? userByEmail : userByPhone)(tx, identifier, language);
        const userId = found(user).id;
        if ((await selectDeletion(tx, userId)).length > 0) return new Refusal('deletion_pending');
        return { userId, ...(await openSession(context, tx, userId)) };
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
}
