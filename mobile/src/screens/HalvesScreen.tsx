import { useState, type ReactNode } from 'react';
import { limits } from '@contract/limits';
import type { Half } from '@contract/records/account';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { ScrollBody } from '../components/common/ScrollBody';
import { HalfCard } from '../components/halves/HalfCard';
import { HalfForm } from '../components/halves/HalfForm';
import { useShop } from '../hooks/useAccount';
import { useAction } from '../hooks/useAction';
import { useLanguage } from '../hooks/useLanguage';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useShopSaver } from '../hooks/useShopSaver';
import { askToConfirm } from '../stores/overlay.store';

export function HalvesScreen(): ReactNode {
    const { t } = useLanguage();
    const { halves = [], brandIds = [] } = useShop() ?? {};
    const { edit } = useShopSaver();
    // The place in the list of the half whose form is open.
    const [editing, setEditing] = useState<number | 'new' | null>(null);
    const removal = useAction(async (place: number) => {
        const question = { title: t('feed.removeHalfAsk'), confirmLabel: t('feed.remove'), destructive: true };
        if (await askToConfirm(question)) await edit({ halves: halves.filter((_, index) => index !== place) });
    });
    useLeaveGuard(editing !== null, {
        title: t('feed.leaveHalfAsk'),
        confirmLabel: t('feed.leave'),
        destructive: true
    });

    const save = async (saved: Half): Promise<void> => {
        const changed = halves.map((half, place) => (place === editing ? saved : half));
        await edit({ halves: editing === 'new' ? [saved, ...halves] : changed });
        setEditing(null);
    };
    const formFor = (half?: Half): ReactNode => (
        <HalfForm key="form" brandIds={brandIds} half={half} onSave={save} onCancel={() => setEditing(null)} />
    );
    const footer =
        halves.length < limits.halvesPerShop ? (
            <Button icon="add" label={t('feed.addHalf')} disabled={removal.isBusy} onPress={() => setEditing('new')} />
        ) : (
            <Notice text={t('feed.halvesFull', { most: limits.halvesPerShop })} />
        );
    return (
        <Screen title={t('feed.halves')}>
            <ScrollBody footer={editing === null ? footer : undefined}>
                {halves.length === 0 && editing === null ? (
                    <EmptyState icon="car-outline" title={t('feed.noHalves')} hint={t('feed.halvesHint')} />
                ) : (
                    <AppText size="small" color="textSecondary">
                        {t('feed.halvesHint')}
                    </AppText>
                )}
                {editing === 'new' && formFor()}
                {halves.map((half, place) =>
                    place === editing ? (
                        formFor(half)
                    ) : (
                        <HalfCard
                            key={place}
                            half={half}
                            isInUse={brandIds.includes(half.brandId)}
                            disabled={editing !== null || removal.isBusy}
                            onEdit={() => setEditing(place)}
                            onRemove={() => removal.run(place)}
                        />
                    )
                )}
            </ScrollBody>
        </Screen>
    );
}
