import { setTimeout as sleep } from 'node:timers/promises';
import { RedisAdapter } from '@socket.io/redis-adapter';
import type { Namespace, ServerOptions } from 'socket.io';
import type { Redis } from './redis.gateway';

type Audience = Parameters<RedisAdapter['fetchSockets']>[0];
type Listener = (message: Buffer, channel: Buffer) => void;

const onThisServer = (audience: Audience): Audience => ({ ...audience, flags: { ...audience.flags, local: true } });

/** The adapter awaits neither its publishing nor its subscribing, so a failure of either would end the process. */
function forgivingClient({ commands, subscriptions, attempt }: Redis): object {
    const keepTrying = async (subscribe: () => Promise<void>): Promise<void> => {
        while (
            subscriptions.isOpen &&
            !(await subscribe().then(
                () => true,
                () => false
            ))
        )
            await sleep(500);
    };
    return {
        on: () => undefined,
        publish: (channel: string, message: Buffer) => attempt(() => commands.publish(channel, message)),
        sendCommand: async (words: string[]) => (await attempt(() => commands.sendCommand(words))) ?? [],
        subscribe: (channels: string[], listener: Listener) =>
            keepTrying(() => subscriptions.subscribe(channels, listener, true)),
        pSubscribe: (pattern: string, listener: Listener) =>
            keepTrying(() => subscriptions.pSubscribe(pattern, listener, true))
    };
}

/** The stock adapter reaches even this server's own sockets through Redis, and so not at all while it is away. */
export function adapterOver(redis: Redis): ServerOptions['adapter'] {
    const client = forgivingClient(redis);
    const withinReach = (audience: Audience): Audience => (redis.isUp() ? audience : onThisServer(audience));

    return class extends RedisAdapter {
        constructor(namespace: Namespace) {
            super(namespace, client, client);
        }

        override addSockets(audience: Audience, rooms: string[]): void {
            super.addSockets(withinReach(audience), rooms);
        }

        override delSockets(audience: Audience, rooms: string[]): void {
            super.delSockets(withinReach(audience), rooms);
        }

        override disconnectSockets(audience: Audience, close: boolean): void {
            super.disconnectSockets(onThisServer(audience), close);
            super.disconnectSockets(audience, close);
        }

        /** The subscriptions end with their connection. */
        override close(): void {}
    };
}
