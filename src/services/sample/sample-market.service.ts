import type { Context } from '../context';

export async function addSampleMarket(context: Context): Promise<void> {
    void context;
}
