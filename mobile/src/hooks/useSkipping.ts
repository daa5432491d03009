import { setSkipped } from '../services/feed-skips';
import { showToast } from '../stores/overlay.store';
import { useLanguage } from './useLanguage';

interface Named {
    id: string;
    partName: string;
}

export function useSkipping(): Record<'skip' | 'restore', (request: Named) => void> {
    const { t } = useLanguage();
    return {
        skip: ({ id, partName }) => {
            setSkipped(id, true);
            const action = { label: t('feed.undo'), onPress: () => setSkipped(id, false) };
            showToast({ text: t('feed.skippedOne', { partName }), action });
        },
        restore: ({ id, partName }) => {
            setSkipped(id, false);
            showToast({ text: t('feed.restoredOne', { partName }), tone: 'success' });
        }
    };
}
