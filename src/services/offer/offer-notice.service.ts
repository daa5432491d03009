import type { Context } from '../context';

export async function announceOffer(context: Context, id: string): Promise<void> {
    void [context, id];
}
