import type { Access } from '@contract/endpoints/endpoint';
import type { Language } from '@contract/language';
import type { MerchantStatus } from '@contract/records/account';
import { Refusal } from '../refusal';

/** Who is calling, read from the database's current rows on every call. */
export interface Caller {
    userId: string;
    sessionId: string;
    language: Language;
    shopStatus: MerchantStatus | null;
}

export function requireAccess(caller: Caller | null, access: Access): void {
    if (access === 'anyone') return;
    if (!caller) throw new Refusal('signed_out');
    if (access === 'user') return;
    if (!caller.shopStatus) throw new Refusal('shop_required');
    if (access === 'approved' && caller.shopStatus !== 'approved') throw new Refusal(`merchant_${caller.shopStatus}`);
}
