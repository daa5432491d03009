import type { Context } from '../context';

export async function startFeedWork(context: Context): Promise<void> {
    void context;
}
