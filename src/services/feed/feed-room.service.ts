import { statement } from '../../config/statement';
import { rooms, type LiveSocket } from '../../gateways/live.gateway';
import type { Context } from '../context';

interface Following {
    userId: string;
    brandIds: string[];
}

const FOLLOWING = `
    select m.user_id, array(select brand from unnest(m.brand_ids) brand where merchant_follows(m, brand)) as brand_ids
    from merchants m`;

const selectFollowing = statement<[userId: string], Following>(`${FOLLOWING} where m.user_id = $1`);
const selectJustChanged = statement<[], Following>(`${FOLLOWING} where access_just_changed(m)`);

function placeInRooms(socket: LiveSocket, brandIds: string[]): void {
    const wanted = brandIds.map(rooms.brand);
    for (const room of [...socket.rooms])
        if (room.startsWith(rooms.brand('')) && !wanted.includes(room)) void socket.leave(room);
    void socket.join(wanted);
}

export async function joinBrandRooms({ db }: Context, socket: LiveSocket): Promise<void> {
    const [shop] = await selectFollowing(db, socket.data.userId);
    if (shop) placeInRooms(socket, shop.brandIds);
}

/**
 * Each server moves its own sockets, again and again for as long as a change is fresh. So neither a lost message
 * between servers nor a socket that connects during the change leaves anyone in a wrong room.
 */
export async function followAccessChanges({ db, live }: Context): Promise<void> {
    const { adapter, sockets } = live.sockets;
    if (sockets.size === 0) return;
    for (const { userId, brandIds } of await selectJustChanged(db)) {
        for (const socketId of adapter.rooms.get(rooms.user(userId)) ?? []) {
            const socket = sockets.get(socketId);
            if (socket) placeInRooms(socket, brandIds);
        }
    }
}
