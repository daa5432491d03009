import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { clientOf } from '../support/client';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { describeWith } from '../support/needs';
import { createDatabase, startPostgres } from '../support/postgres';
import { startRedis } from '../support/redis';
import { startServer, temporaryFolder } from '../support/server';
import { eventually } from '../support/wait';

describeWith('initdb', 'redis-server')('two servers on one PostgreSQL and one Redis', () => {
    const WRITES = 150;
    let postgres, redis, shared, first, second;
    beforeAll(async () => {
        [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
        shared = {
            DATABASE_URL: await createDatabase(postgres.url),
            REDIS_URL: redis.url,
            DATA_DIR: temporaryFolder(),
            RATE_LIMIT_FACTOR: String(WRITES / 600)
        };
        [first, second] = await Promise.all([startServer(shared), startServer(shared)]);
    });
    afterAll(async () => {
        await Promise.all([first.stop(), second.stop(), redis.stop()]);
        postgres.remove();
        rmSync(shared.DATA_DIR, { recursive: true });
    });

    const on = (server, user) => clientOf(server, user.token);
    const timesLogged = (server, words) => server.output().split(words).length - 1;

    async function writesAllowed(clients) {
        let count = 0;
        while ((await clients[count % clients.length].patch('/me', {})).status === 200) count++;
        return count;
    }

    /** Posts until one is heard, since a socket joins its rooms a moment after it connects. */
    async function expectRequestsToReach(merchant, customer) {
        const { heard } = await merchant.connect();
        await eventually(async () => {
            await postRequest(customer, { partName: `Door ${randomUUID()}` });
            return eventually(() => heard('request:new')[0], 1000);
        });
    }

    async function expectSignOutToReach(holder, signer) {
        const user = await signIn(first);
        const closed = once((await on(holder, user).connect()).socket, 'disconnect');
        await on(signer, user).post('/auth/sign-out');
        expect((await on(holder, user).get('/me')).status).toBe(401);
        expect(await closed).toContain('io server disconnect');
    }

    async function expectOneMarket() {
        await expectRequestsToReach(on(second, await newMerchant(first)), await signIn(first));
        const user = await signIn(first);
        expect(await writesAllowed([user, on(second, user)])).toBe(WRITES);
    }

    test('start together, and share requests and limits', expectOneMarket);

    test('carry a chat between them', async () => {
        const [merchant, customer] = [await newMerchant(first), await signIn(second)];
        const { conversationId } = await postOffer(merchant, await postRequest(customer));
        const [sender, reader] = [await merchant.connect(), await customer.connect()];
        await sender.socket.emitWithAck('message:send', {
            conversationId,
            clientId: 'one',
            kind: 'text',
            body: 'It is heated'
        });
        expect(await reader.waitFor('message:new', ({ kind }) => kind === 'text')).toMatchObject({
            body: 'It is heated'
        });
    });

    test("end each other's sockets on sign-out", () => expectSignOutToReach(second, first));

    test('serve alone while Redis is down, with limits and sign-out holding, and join up again by themselves', async () => {
        await redis.stop();
        await eventually(() => [first, second].every((server) => timesLogged(server, 'Redis away')));
        await expectRequestsToReach(await newMerchant(first), await signIn(first));
        expect(await writesAllowed([await signIn(second)])).toBe(WRITES);
        await expectSignOutToReach(first, first);
        await expectSignOutToReach(second, first);

        await second.stop();
        second = await startServer(shared);
        await redis.start();
        await eventually(() => [first, second].every((server) => timesLogged(server, 'Redis back')));
        await expectOneMarket();
    });

    test('serve while Redis hangs', async () => {
        const user = await signIn(first);
        const comebacks = timesLogged(first, 'Redis back');
        redis.freeze();
        expect(await writesAllowed([user])).toBe(WRITES);
        redis.thaw();
        await eventually(
            async () => (await user.get('/me')).status === 200 && timesLogged(first, 'Redis back') > comebacks
        );
    });

    test('answer 503 and sign nobody out while the database is away', async () => {
        const user = await signIn(second);
        const { socket } = await user.connect();
        const renew = () => clientOf(second).post('/auth/token', { refreshToken: user.refreshToken });
        postgres.stop('immediate');
        try {
            expect([(await user.get('/me')).status, (await renew()).status]).toEqual([503, 503]);
            await expect(user.connect()).rejects.toThrow('unavailable');
        } finally {
            postgres.start();
        }
        await eventually(async () => (await renew()).status === 200);
        expect([(await user.get('/me')).status, socket.connected]).toEqual([200, true]);
    });
});
