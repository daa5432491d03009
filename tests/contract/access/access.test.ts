import { errorCatalogue } from '@contract/errors';
import { clientOf } from '../../support/client';
import { startServer } from '../../support/server';
import { siteCookieOf } from '../../support/site-cookie';
import { apiTable, eventTable } from './api-table';
import { assembleCast, KINDS, setScene } from './scene';
import { servedEvents, servedRoutes } from './served';
import { siteTable } from './site-table';

let server, usualCast;
beforeAll(async () => {
    server = await startServer();
    usualCast = await assembleCast(server);
});
afterAll(() => server.stop());

const namesIn = (table) => [...new Set(table.map(([name]) => name))].sort();
const titled = (table) =>
    table.map(([name, statuses, how = {}]) => [[name, how.which].join(' ').trim(), name, statuses, how]);

async function expectStatuses(statuses, how, call) {
    const got = {};
    for (const kind of KINDS) {
        const cast = how.changesCaller ? await assembleCast(server) : usualCast;
        got[kind] = await call(cast[kind], await setScene(server, cast, kind, how));
    }
    expect(got).toEqual(
        Object.fromEntries(statuses.split(' ').map((status, column) => [KINDS[column], Number(status)]))
    );
}

test('the tables hold every route and socket event that the server has, and no other', () => {
    expect(namesIn([...apiTable, ...siteTable])).toEqual(servedRoutes().sort());
    expect(namesIn(eventTable)).toEqual(servedEvents().sort());
});

async function callRoute(client, route, how, scene, headers = {}) {
    const [method, path] = route.replace(':id', how.on?.(scene).id).replace(':offerId', scene.offer.id).split(' ');
    const type = how.type && { 'content-type': how.type };
    return client.send(method, (await how.path?.(client)) ?? path, how.body?.(scene), { ...headers, ...type });
}

test.each(titled(apiTable))('%s', (_, route, statuses, how) =>
    expectStatuses(statuses, how, async (caller, scene) => (await callRoute(caller, route, how, scene)).status)
);

test.each(titled(siteTable))('page %s', (_, route, statuses, how) =>
    expectStatuses(statuses, how, async (caller, scene) => {
        const asBrowser = { cookie: await siteCookieOf(server, caller), origin: server.url };
        const { status, headers } = await callRoute(clientOf(server), route, how, scene, asBrowser);
        return headers.get('location')?.startsWith('/my/sign-in') ? 401 : status;
    })
);

test.each(eventTable)('socket %s', (event, statuses, payload) =>
    expectStatuses(statuses, {}, async (caller, { thread }) => {
        const code = await caller.connect().then(
            async ({ socket }) =>
                (await socket.emitWithAck(event, { conversationId: thread.id, ...payload })).error?.code,
            ({ message }) => message
        );
        return code ? errorCatalogue[code].status : 200;
    })
);
