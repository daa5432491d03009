import { rooms } from '../../gateways/live.gateway';
import type { Context } from '../context';

export async function announceShopChange({ live }: Context, userId: string): Promise<void> {
    live.to(rooms.user(userId)).emit('account:changed');
}
