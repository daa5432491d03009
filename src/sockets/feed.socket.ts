import type { LiveSocket } from '../gateways/live.gateway';
import type { Context } from '../services/context';

export function followFeed(context: Context, socket: LiveSocket): void {
    void [context, socket];
}
