import type { Context } from '../context';

export async function startSearchWork(context: Context): Promise<void> {
    void context;
}
