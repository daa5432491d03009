import { clientOf } from '../support/client';
import { codeAfter, newMerchant, newPhone, signIn } from '../support/market';
import { startServer } from '../support/server';
import { skipResendWait } from '../support/sign-in';

let server, visitor;
beforeAll(async () => {
    server = await startServer();
    visitor = clientOf(server);
});
afterAll(() => server.stop());

const ask = (identifier) => visitor.post('/auth/otp/request', { identifier });
const codeFor = (identifier) => codeAfter(server, identifier, () => ask(identifier));
const verify = (identifier, code, headers = {}) => visitor.post('/auth/otp/verify', { identifier, code }, headers);
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const refusal = ({ status, body }) => [status, body.error?.code];

describe('a code', () => {
    test('makes a customer of a new phone, however the number and the code are typed', async () => {
        const code = await codeAfter(server, '+201112345678', () => ask('٠١١١ ٢٣٤ ٥٦٧٨'));
        const inArabic = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
        const { body } = await verify('0111-234-5678', inArabic, { 'accept-language': 'en' });
        expect(body).toMatchObject({
            user: { role: 'customer', name: '', phone: '+201112345678', email: null, language: 'en' },
            merchant: null
        });
        expect((await clientOf(server, body.accessToken).get('/me')).body).toEqual({ user: body.user, merchant: null });
    });

    test('signs an e-mail in to the same account whatever its case', async () => {
        const first = await signIn(server, 'sample@example.com');
        await skipResendWait(server);
        const code = await codeAfter(server, 'sample@example.com', () => ask(' Sample@Example.COM '));
        expect((await verify('SAMPLE@example.com', code)).body.user).toMatchObject({ id: first.id, phone: '' });
    });

    test('is asked for in the same words for a known and an unknown phone', async () => {
        const known = await signIn(server);
        await skipResendWait(server);
        const replies = await Promise.all([ask(known.identifier), ask(newPhone())]);
        expect(replies.map(({ status, body }) => [status, body])).toEqual(Array(2).fill([200, { ok: true }]));
    });

    test('works once, even when sent many times together', async () => {
        const phone = newPhone();
        const code = await codeFor(phone);
        const replies = await Promise.all(Array.from({ length: 4 }, () => verify(phone, code)));
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
    });

    test.each([
        [4, 200],
        [5, 400]
    ])('after %i wrong tries gives %i', async (wrongTries, status) => {
        const phone = newPhone();
        const code = await codeFor(phone);
        const replies = await Promise.all(Array.from({ length: wrongTries }, () => verify(phone, otherThan(code))));
        expect(replies.map(refusal)).toEqual(Array(wrongTries).fill([400, 'code_wrong']));
        expect((await verify(phone, code)).status).toBe(status);
    });

    test.each([
        [9, 200],
        [10, 400]
    ])('after %i minutes gives %i', async (minutes, status) => {
        const phone = newPhone();
        const code = await codeFor(phone);
        await server.sql(`update sign_in_codes set sent_at = sent_at - $1 * interval '1 minute'`, [minutes]);
        expect((await verify(phone, code)).status).toBe(status);
    });

    test('fits only its own destination, and is stored with neither', async () => {
        const [phone, other] = [newPhone(), newPhone()];
        const code = await codeFor(phone);
        expect(refusal(await verify(other, code))).toEqual([400, 'code_wrong']);
        const rows = await server.sql(`select encode(destination_hash || code_hash, 'escape') from sign_in_codes`);
        expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${phone.slice(3)}`));
    });
});

describe('sending', () => {
    test('waits 30 seconds for a destination, even when the calls race', async () => {
        const phone = newPhone();
        const replies = await Promise.all(Array.from({ length: 5 }, () => ask(phone)));
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429, 429]);
        const wait = Number(replies.find(({ status }) => status === 429).headers.get('retry-after'));
        expect(wait > 0 && wait <= 31).toBe(true);
    });

    test('stops at ten a day for a destination, and starts again the next day', async () => {
        const phone = newPhone();
        for (let sent = 0; sent < 10; sent++) {
            expect((await ask(phone)).status).toBe(200);
            await skipResendWait(server);
        }
        const { status, headers } = await ask(phone);
        expect([status, Math.round(headers.get('retry-after') / 3600)]).toEqual([429, 24]);
        await server.sql(`update sign_in_codes set day_started_at = day_started_at - interval '1 day'`);
        expect((await ask(phone)).status).toBe(200);
    });

    test('points a foreign mobile to e-mail, and names the field of a bad one', async () => {
        expect(refusal(await ask('+966501234567'))).toEqual([400, 'use_email']);
        expect((await ask('0101234')).body.error.fields).toHaveProperty('identifier');
    });
});

describe('an account', () => {
    test('that awaits deletion is told so only after a correct code', async () => {
        const { id, identifier } = await signIn(server);
        await server.sql('insert into deletion_requests (user_id) values ($1)', [id]);
        await skipResendWait(server);
        const code = await codeFor(identifier);
        expect(refusal(await verify(identifier, otherThan(code)))).toEqual([400, 'code_wrong']);
        expect(refusal(await verify(identifier, code))).toEqual([403, 'deletion_pending']);
    });

    test("is not joined to a shop by the shop's contact number", async () => {
        const contact = newPhone();
        const merchant = await newMerchant(server, { phone: contact });
        expect((await merchant.get('/me')).body).toMatchObject({
            user: { role: 'merchant' },
            merchant: { phone: contact }
        });
        expect((await (await signIn(server, contact)).get('/me')).body.merchant).toBeNull();
    });

    test('changes its name and language, and nothing else', async () => {
        const user = await signIn(server);
        await user.patch('/me', { name: '  منى   سمير ', role: 'admin', phone: '+201000000000' });
        expect((await user.patch('/me', { language: 'en' })).body.user).toMatchObject({
            name: 'منى سمير',
            language: 'en',
            role: 'customer',
            phone: user.identifier
        });
        expect((await user.patch('/me', { language: 'fr' })).body.error.fields).toHaveProperty('language');
    });

    test('holds a push token until the phone passes to another user, or signs out', async () => {
        const [first, second] = [await signIn(server), await signIn(server)];
        const holders = async () =>
            (await server.sql(`select user_id from sessions where push_token = 'phone-1'`)).map((row) => row.user_id);
        await first.put('/me/push-token', { token: 'phone-1' });
        expect(await holders()).toEqual([first.id]);
        await second.put('/me/push-token', { token: 'phone-1' });
        expect(await holders()).toEqual([second.id]);
        await second.put('/me/push-token', { token: null });
        expect(await holders()).toEqual([]);
        await first.put('/me/push-token', { token: 'phone-1' });
        await first.post('/auth/sign-out');
        expect(await holders()).toEqual([]);
    });
});
