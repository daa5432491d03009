import type { Context } from '../context';

export async function startMediaWork(context: Context): Promise<void> {
    void context;
}
