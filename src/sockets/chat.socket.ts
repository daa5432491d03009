import type { LiveSocket } from '../gateways/live.gateway';
import type { Context } from '../services/context';

export function handleChat(context: Context, socket: LiveSocket): void {
    void [context, socket];
}
