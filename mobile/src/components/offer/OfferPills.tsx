import type { ReactNode } from 'react';
import { conditionLabels, formatWarranty } from '@contract/format';
import { offerStatusLabels } from '@contract/offer-events';
import type { Offer, OfferStatus } from '@contract/records/offer';
import { useLanguage } from '../../hooks/useLanguage';
import type { IconName } from '../common/Icon';
import { Pill, type Tone } from '../common/Pill';

const statusLooks: Record<OfferStatus, { tone: Tone; icon: IconName }> = {
    sent: { tone: 'warning', icon: 'time-outline' },
    accepted: { tone: 'success', icon: 'checkmark-circle' },
    sold: { tone: 'brand', icon: 'cash-outline' },
    not_sold: { tone: 'neutral', icon: 'remove-circle-outline' },
    rejected: { tone: 'danger', icon: 'close-circle' },
    withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
    expired: { tone: 'neutral', icon: 'hourglass-outline' }
};

export function StatusPill({ status }: Pick<Offer, 'status'>): ReactNode {
    return <Pill text={offerStatusLabels[status][useLanguage().language]} {...statusLooks[status]} />;
}

/** The condition, and the warranty if one is stated. Put them in a wrapping row. */
export function TermPills({ condition, warrantyDays }: Pick<Offer, 'condition' | 'warrantyDays'>): ReactNode {
    const { language } = useLanguage();
    return (
        <>
            <Pill text={conditionLabels[condition][language]} />
            {warrantyDays !== null && (
                <Pill
                    text={formatWarranty(warrantyDays, language)}
                    {...(warrantyDays > 0 && { tone: 'success', icon: 'shield-checkmark-outline' })}
                />
            )}
        </>
    );
}
