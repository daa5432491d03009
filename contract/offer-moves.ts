import type { OfferStatus } from './records/offer';

export type Side = 'merchant' | 'customer';

/** Every move that a person can make. Expiry is absent: it is read from the clock, never stored. */
export const offerMoves = [
    { from: 'sent', by: 'merchant', action: 'edit', to: 'sent' },
    { from: 'sent', by: 'merchant', action: 'withdraw', to: 'withdrawn' },
    { from: 'sent', by: 'customer', action: 'accept', to: 'accepted' },
    { from: 'sent', by: 'customer', action: 'decline', to: 'rejected' },
    { from: 'accepted', by: 'merchant', action: 'markSold', to: 'sold' },
    { from: 'accepted', by: 'merchant', action: 'markNotSold', to: 'not_sold' },
    { from: 'accepted', by: 'customer', action: 'decline', to: 'not_sold' }
] as const satisfies readonly { from: OfferStatus; by: Side; action: string; to: OfferStatus }[];

export type OfferAction = (typeof offerMoves)[number]['action'];

/** Where the action leads, or undefined if it is not allowed from that status. */
export function statusAfter(from: OfferStatus, action: OfferAction): OfferStatus | undefined {
    return offerMoves.find((move) => move.from === from && move.action === action)?.to;
}
