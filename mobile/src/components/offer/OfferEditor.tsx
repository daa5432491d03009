import type { ReactNode } from 'react';
import { errorCatalogue } from '@contract/errors';
import type { PartSummary } from '@contract/records/common';
import { useShop } from '../../hooks/useAccount';
import { useLanguage } from '../../hooks/useLanguage';
import { useOfferDraft } from '../../hooks/useOfferDraft';
import { usePriceGuide } from '../../hooks/useOffers';
import { useOfferSending } from '../../hooks/useOfferSending';
import type { OfferSubject } from '../../hooks/useOfferSubject';
import { useOnline } from '../../hooks/useOnline';
import { Button } from '../common/Button';
import { FormText } from '../common/FormText';
import { Notice } from '../common/Pill';
import { ScrollBody } from '../common/ScrollBody';
import { PhotosField } from '../photos/PhotosField';
import { PartLine } from './PartLine';
import { PriceField } from './PriceField';
import { PriceGuideCard } from './PriceGuideCard';
import { ConditionField, WarrantyField } from './TermsFields';

interface OfferEditorProps extends Pick<OfferSubject, 'thumbnailUrl' | 'offer' | 'obstacle'> {
    requestId: string;
    part: PartSummary;
}

/** The sentence that says why Send is off. */
function useHindrance(obstacle: OfferSubject['obstacle']): string | undefined {
    const { t, language } = useLanguage();
    const status = useShop()?.status ?? 'approved';
    const isOnline = useOnline();
    if (status !== 'approved') return errorCatalogue[`merchant_${status}`][language];
    if (obstacle) return obstacle === 'taken' ? errorCatalogue.request_unavailable[language] : t('offers.agreed');
    return isOnline ? undefined : t('offers.offline');
}

export function OfferEditor({ requestId, part, thumbnailUrl, offer, obstacle }: OfferEditorProps): ReactNode {
    const { t } = useLanguage();
    const draft = useOfferDraft(requestId, offer);
    const guide = usePriceGuide(requestId);
    const send = useOfferSending({ requestId, offer, draft, market: guide?.market });
    const hindrance = useHindrance(obstacle);
    const { form, photos } = draft;
    const footer = (
        <>
            {hindrance ? (
                <Notice tone="warning" text={hindrance} />
            ) : (
                form.failure && <Notice tone="danger" text={form.failure} />
            )}
            <Button
                icon="send"
                label={t(offer?.status === 'sent' ? 'offers.saveChanges' : 'offers.send')}
                busy={form.formState.isSubmitting}
                disabled={hindrance !== undefined || photos.picker.isBusy}
                onPress={send}
            />
        </>
    );
    return (
        <ScrollBody footer={footer}>
            <PartLine part={part} thumbnailUrl={thumbnailUrl} />
            {draft.isRestored && (
                <Notice icon="create-outline" text={t('offers.restored')}>
                    <Button
                        compact
                        variant="plain"
                        label={t('offers.discard')}
                        onPress={() => void draft.discard()}
                        style={{ margin: -12, marginStart: 0 }}
                    />
                </Notice>
            )}
            <PriceField form={form} />
            {guide && <PriceGuideCard guide={guide} />}
            <ConditionField form={form} />
            <WarrantyField form={form} />
            <FormText
                form={form}
                name="note"
                label={t('offers.note')}
                placeholder={t('offers.noteExample')}
                multiline
            />
            <PhotosField photos={photos} />
        </ScrollBody>
    );
}
