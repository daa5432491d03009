import { certificateMaker } from '../support/certificates';
import { clientOf } from '../support/client';
import { signInByRelay } from '../support/deployment';
import { startMailServer } from '../support/mail';
import { newPhone } from '../support/market';
import { describeWith } from '../support/needs';
import { startPostgres } from '../support/postgres';
import { startRelay } from '../support/relay';
import { startServer } from '../support/server';
import { stopsAfterEach } from '../support/teardown';
import { freePort } from '../support/wait';

const started = stopsAfterEach();
const ask = (server, identifier, language = 'en') =>
    clientOf(server).post('/auth/otp/request', { identifier }, { 'accept-language': language });

test('the SMS relay gets a signed text in the language asked for, for the countries allowed', async () => {
    const relay = await started(startRelay());
    const server = await started(startServer({ ...relay.smsSettings, SMS_COUNTRIES: 'sa' }));
    await ask(server, '0111 234 5678', 'ar');
    await ask(server, '+966501234567', 'en');
    expect((await ask(server, '+971501234567')).body.error.code).toBe('use_email');

    const [arabic, english] = relay.texts();
    expect(arabic).toEqual({
        to: '+201112345678',
        code: expect.stringMatching(/^\d{6}$/),
        text: expect.stringMatching(`^كود .*${arabic.code}`)
    });
    expect(arabic.text.length).toBeLessThanOrEqual(70);
    expect(english.text).toContain(`code is ${english.code}`);
    expect(server.output()).not.toContain('Sign-in code for');
});

test.each([500, 307])('a relay that answers %i gives a 503, and the user may try again at once', async (status) => {
    const relay = await started(startRelay());
    const server = await started(startServer(relay.smsSettings));
    const phone = newPhone();
    relay.answerWith(() => status);
    expect((await ask(server, phone)).status).toBe(503);
    relay.answerWith(() => 200);
    expect((await signInByRelay(server, relay, phone)).token).toBeDefined();
});

describeWith('initdb', 'openssl')('a deployment', () => {
    const certificates = certificateMaker();
    let postgres;
    beforeAll(async () => (postgres = await startPostgres()));
    afterAll(() => [postgres, certificates].forEach((thing) => thing.remove()));

    async function deploy(settings) {
        const PORT = String(await freePort());
        const required = {
            PORT,
            PUBLIC_URL: `https://localhost:${PORT}`,
            DATABASE_URL: postgres.url,
            ...certificates.make()
        };
        return started(startServer({ ...required, LOG_LEVEL: 'debug', ...settings }));
    }

    test('with only SMTP mails the code, points phones to e-mail, and logs neither code nor address', async () => {
        const mail = await started(startMailServer({ allowInsecureAuth: true }));
        const server = await deploy({
            SMTP_URL: `smtp://shop%40mail:p%2Fss@${mail.host}`,
            MAIL_FROM: 'Parts <codes@parts.example>'
        });
        await ask(server, 'Sample@example.com');
        expect(mail.mails).toMatchObject([
            { from: 'codes@parts.example', to: 'sample@example.com', user: 'shop@mail:p/ss' }
        ]);
        const [, code] = /code is (\d{6})/.exec(mail.mails[0].source);
        const { body } = await clientOf(server).post('/auth/otp/verify', { identifier: 'sample@example.com', code });
        expect(body.user.email).toBe('sample@example.com');

        expect((await ask(server, newPhone())).body.error.code).toBe('use_email');
        expect((await ask(server, 'gone@example.com')).status).toBe(503);
        expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b|@example.com`));
    });

    test('with only the SMS relay points e-mail to phones', async () => {
        const server = await deploy((await started(startRelay())).smsSettings);
        expect((await ask(server, 'sample@example.com')).body.error.code).toBe('use_phone');
    });
});
