import type { Context } from '../context';

export async function startPushWork(context: Context): Promise<void> {
    void context;
}
