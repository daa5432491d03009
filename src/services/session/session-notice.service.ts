import type { Context } from '../context';

export async function closeSessionSockets(context: Context, id: string): Promise<void> {
    void [context, id];
}
