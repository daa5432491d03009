import type { Context } from '../context';

export async function announceShopChange(context: Context, id: string): Promise<void> {
    void [context, id];
}
