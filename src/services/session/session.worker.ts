import type { Context } from '../context';

export async function startSessionWork(context: Context): Promise<void> {
    void context;
}
