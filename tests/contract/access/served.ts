import { assembleApp } from '../../../src/app';
import { acceptSockets } from '../../../src/sockets/connection.socket';

// The real module finds its files by `import.meta`, which Jest's modules lack.
jest.mock('../../../src/config/paths', () => ({
    paths: { publicFiles: 'public', siteScripts: 'dist/site', webApp: 'dist/app' }
}));

const never = () => new Promise(() => undefined);
const context = { settings: {}, db: { executeQuery: never } };

function routesIn(router) {
    return router.stack.flatMap(({ route, handle }) => {
        if (!route) return handle.stack ? routesIn(handle) : [];
        const methods = Object.keys(route.methods).map((method) => method.toUpperCase());
        return [route.path].flat().flatMap((path) => methods.map((method) => `${method} ${path}`));
    });
}

/** Read from the server's own Express app, so that no list of routes can fall behind it. */
export function servedRoutes() {
    return routesIn(assembleApp(context as never).router);
}

/** The events that the server listens for on a connected socket. */
export function servedEvents() {
    const events = [];
    const socket = { data: {}, join: never, on: (name) => events.push(name) };
    const live = { attach: never, use: never, on: (_name, onConnection) => onConnection(socket) };
    acceptSockets({ ...context, live } as never, undefined);
    return events;
}
