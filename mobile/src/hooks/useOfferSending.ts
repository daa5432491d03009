import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { formatPrice } from '@contract/format';
import { offerStatusLabels } from '@contract/offer-events';
import type { Offer, PriceGuide } from '@contract/records/offer';
import { draftOf, dropDraft } from '../services/offer-drafts';
import { sendDraft, type Terms } from '../services/offer-sending';
import { askToConfirm, showToast } from '../stores/overlay.store';
import { haptics } from '../utils/haptics';
import { useLanguage } from './useLanguage';
import type { OfferDraft } from './useOfferDraft';

/** A price this many times above or below the market's middle has probably gained or lost a zero. */
const SLIP_FACTOR = 5;

interface OfferSending {
    requestId: string;
    offer: Offer | undefined;
    draft: OfferDraft;
    market: PriceGuide['market'] | undefined;
}

/** What Send does: asks about a doubtful price, sends, and takes him back to where he was. */
export function useOfferSending({ requestId, offer, draft, market }: OfferSending): () => void {
    const { t, language } = useLanguage();
    const navigation = useNavigation();
    const isSending = useRef(false);
    const { form, save } = draft;
    const offerId = offer?.status === 'sent' ? offer.id : undefined;

    const meansPrice = async (price: number): Promise<boolean> => {
        if (!market || price === offer?.price || price === draftOf(requestId)?.queriedPrice) return true;
        const isHigh = price >= market.middle * SLIP_FACTOR;
        if (!isHigh && price * SLIP_FACTOR > market.middle) return true;
        await save(() => ({ queriedPrice: price }));
        const amounts = { price: formatPrice(price, language), middle: formatPrice(market.middle, language) };
        return askToConfirm({
            title: t(isHigh ? 'offers.slip.extraZero' : 'offers.slip.missingZero'),
            hint: t('offers.slip.hint', amounts),
            confirmLabel: t('offers.slip.confirm', amounts),
            cancelLabel: t('offers.slip.fix'),
            destructive: true
        });
    };

    const confirmWithout = (count: number): Promise<boolean> =>
        askToConfirm({
            title: t('offers.photos.missing', { count }),
            hint: t('offers.photos.missingHint'),
            confirmLabel: t('offers.photos.sendWithout'),
            cancelLabel: t('offers.photos.keepEditing')
        });

    const send = async (terms: Terms): Promise<void> => {
        if (!(await meansPrice(terms.price))) return form.setFocus('price');
        const tapped = JSON.stringify(form.getValues());
        const mayGo = async (failedPhotos: number): Promise<boolean> => {
            if (JSON.stringify(form.getValues()) === tapped) return failedPhotos === 0 || confirmWithout(failedPhotos);
            form.setError('root', { message: t('offers.changedMeanwhile') });
            return false;
        };
        await save();
        const sent = await sendDraft({ requestId, offerId, terms, mayGo });
        if (!sent) return;
        if (!['sent', 'accepted', 'sold'].includes(sent.status)) {
            const status = offerStatusLabels[sent.status][language];
            return form.setError('root', { message: t('offers.earlierTryEnded', { status }) });
        }
        haptics.success();
        const price = formatPrice(sent.price, language);
        showToast({ text: t(offerId ? 'offers.updated' : 'offers.sent', { price }), tone: 'success' });
        if (navigation.isFocused()) navigation.goBack();
        dropDraft(requestId);
    };

    return form.submitWith(async (terms) => {
        // Two taps can land before the render that disables the button.
        if (isSending.current) return;
        isSending.current = true;
        try {
            await send(terms);
        } catch (error) {
            if (!navigation.isFocused()) showToast({ text: t('offers.notSent'), tone: 'danger' });
            throw error;
        } finally {
            isSending.current = false;
        }
    });
}
