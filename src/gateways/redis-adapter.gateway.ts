import { setTimeout as sleep } from 'node:timers/promises';
import { RedisAdapter } from '@socket.io/redis-adapter';
import type { Namespace, ServerOptions } from 'socket.io';
import type { Redis } from './redis.gateway';

type Audience = Parameters<RedisAdapter['disconnectSockets']>[0];
type Listener = (message: Buffer, channel: Buffer) => void;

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
        subscribe: (channels: string[], listener: Listener) =>
            keepTrying(() => subscriptions.subscribe(channels, listener, true)),
        pSubscribe: (pattern: string, listener: Listener) =>
            keepTrying(() => subscriptions.pSubscribe(pattern, listener, true))
    };
}

/** Carries emits and disconnections between servers. Each server moves its own sockets between rooms. */
export function adapterOver(redis: Redis): ServerOptions['adapter'] {
    const client = forgivingClient(redis);

    return class extends RedisAdapter {
        constructor(namespace: Namespace) {
            super(namespace, client, client);
        }

        /** The stock adapter reaches even this server's own sockets through Redis, so not while it is away. */
        override disconnectSockets(audience: Audience, close: boolean): void {
            super.disconnectSockets({ ...audience, flags: { local: true } }, close);
            super.disconnectSockets(audience, close);
        }

        /** The subscriptions end with their connection. */
        override close(): void {}
    };
}
