import { useEffect, useMemo, useState } from 'react';
import { offerTermsInput } from '@contract/endpoints/offer';
import { limits } from '@contract/limits';
import type { Offer } from '@contract/records/offer';
import { changeDraft, draftFrom, draftOf, dropDraft, uploadDraftPhotos } from '../services/offer-drafts';
import type { Terms } from '../services/offer-sending';
import type { PhotoSource } from '../services/photo-picker';
import { discardKeptPhoto } from '../services/photo-upload';
import { useDraftStore, type Draft, type DraftPhoto, type OfferFields } from '../stores/draft.store';
import { askToConfirm } from '../stores/overlay.store';
import type { Action } from './useAction';
import { useContractForm, type ContractForm } from './useContractForm';
import { useLanguage } from './useLanguage';
import { useOnline } from './useOnline';
import { usePhotoPicker } from './usePhotos';

export type OfferForm = ContractForm<OfferFields, Terms>;

export interface DraftPhotos {
    list: DraftPhoto[];
    picker: Action<PhotoSource>;
    retry: (photo: DraftPhoto) => void;
    remove: (photo: DraftPhoto) => void;
}

export interface OfferDraft {
    form: OfferForm;
    photos: DraftPhotos;
    /** Whether the form opened on something that he typed earlier and did not send. */
    isRestored: boolean;
    save: (change?: (draft: Draft) => Partial<Draft>) => Promise<void>;
    discard: () => Promise<void>;
}

/** The offer form's fields and photos, saved at every change. */
export function useOfferDraft(requestId: string, offer: Offer | undefined): OfferDraft {
    const { t } = useLanguage();
    const start = useMemo(() => draftFrom(offer), [offer]);
    const [restored, setRestored] = useState(() => draftOf(requestId));
    const form = useContractForm<OfferFields, Terms>(offerTermsInput, (restored ?? start).fields);
    const list = useDraftStore(({ byRequest }) => byRequest[requestId]?.photos) ?? start.photos;
    const save: OfferDraft['save'] = (change = () => ({})) => changeDraft(requestId, change, start);

    const { watch, reset, getValues } = form;
    useEffect(() => {
        // Until he changes something, the form follows the offer: its cached copy may have been an old one.
        if (!draftOf(requestId)) reset(start.fields);
        const watching = watch((_, { name }) => {
            if (name) void changeDraft(requestId, () => ({ fields: getValues() }), start);
        });
        return watching.unsubscribe;
    }, [requestId, start, watch, reset, getValues]);

    const isOnline = useOnline();
    useEffect(() => {
        if (isOnline) void uploadDraftPhotos(requestId);
    }, [isOnline, requestId]);

    const retry = (photo: DraftPhoto): void => void uploadDraftPhotos(requestId, [photo]);
    const remove = ({ id, isKept }: DraftPhoto): void => {
        void save(({ photos }) => ({ photos: photos.filter((photo) => photo.id !== id) }));
        if (isKept) discardKeptPhoto(id);
    };
    const picker = usePhotoPicker({
        place: `offer:${requestId}`,
        room: limits.photosPerRecord - list.length,
        before: async () => draftOf(requestId) && save(),
        onKept: (id) => {
            const photo: DraftPhoto = { id, url: null, isKept: true };
            void save(({ photos }) => ({ photos: [...photos, photo] }));
            if (isOnline) retry(photo);
        }
    });

    const discard = async (): Promise<void> => {
        const question = {
            title: t('offers.discardTitle'),
            confirmLabel: t('offers.discardConfirm'),
            destructive: true
        };
        if (!(await askToConfirm(question))) return;
        dropDraft(requestId);
        reset(start.fields);
        setRestored(undefined);
    };
    return { form, photos: { list, picker, retry, remove }, isRestored: restored !== undefined, save, discard };
}
