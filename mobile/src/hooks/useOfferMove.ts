import { formatPrice } from '@contract/format';
import { offerMoves } from '@contract/offer-moves';
import type { Offer } from '@contract/records/offer';
import { isolate } from '@contract/text';
import { callApi } from '../services/api';
import { noteOffer } from '../services/offer-cache';
import { askToConfirm, showToast } from '../stores/overlay.store';
import { isApiError } from '../utils/api-error';
import { haptics } from '../utils/haptics';
import { useAction, type Action } from './useAction';
import { useLanguage } from './useLanguage';

export type MerchantMove = Extract<(typeof offerMoves)[number], { by: 'merchant' }>;
export type StatusMove = Exclude<MerchantMove, { action: 'edit' }>;

export function movesOf({ status }: Offer): MerchantMove[] {
    return offerMoves.filter((move): move is MerchantMove => move.by === 'merchant' && move.from === status);
}

/** Asks first, since none of these moves can be undone. */
export function useOfferMove({ id, price, part }: Offer, { action, to }: StatusMove): Action {
    const { t, language } = useLanguage();
    return useAction(async () => {
        const isConfirmed = await askToConfirm({
            title: t(`offers.${action}.title`),
            hint: `${isolate(part.partName)} · ${formatPrice(price, language)}\n${t(`offers.${action}.hint`)}`,
            confirmLabel: t(`offers.${action}.confirm`),
            destructive: action !== 'markSold'
        });
        if (!isConfirmed) return;
        try {
            noteOffer(await callApi('changeOffer', { id, input: { status: to } }));
        } catch (error) {
            if (!isApiError(error, 'offer_state')) throw error;
            // Either the customer moved first, or an earlier try got through and its reply was lost.
            const current = await callApi('readOffer', { id });
            noteOffer(current);
            if (current.status !== to) throw error;
        }
        haptics.success();
        showToast({ text: t(`offers.${action}.done`), tone: 'success' });
    });
}
