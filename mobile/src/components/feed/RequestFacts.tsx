import type { ReactNode } from 'react';
import { cityLabel } from '@contract/cities';
import { DAY } from '@contract/durations';
import type { FeedItem } from '@contract/records/request';
import { isolate, unbroken } from '@contract/text';
import { useLanguage } from '../../hooks/useLanguage';
import { isOpen } from '../../utils/feed-pages';
import { formatAge, formatTimeLeft } from '../../utils/time';
import { AppText, type AppTextProps } from '../common/AppText';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pill';

interface FactsProps {
    request: Omit<FeedItem, 'thumbnailUrl'>;
    now: number;
}

/** City, age and how many rivals have priced it. */
export function RequestFacts({ request, now, ...text }: FactsProps & AppTextProps): ReactNode {
    const { t, language } = useLanguage();
    const count = request.offerCount;
    const facts = [
        isolate(cityLabel(request.city, language)),
        formatAge(request.createdAt, now),
        count === 0 ? t('feed.noOffers') : t('feed.offers', { count })
    ];
    // A line breaks between facts, never inside one. The first mark sets the direction, whatever the city's script.
    const line = facts.map(unbroken).join('\u00a0· ');
    return <AppText {...text}>{(language === 'ar' ? '\u200f' : '\u200e') + line}</AppText>;
}

export function RequestBadges({ request, now }: FactsProps): ReactNode {
    const { t } = useLanguage();
    const isEnding = Date.parse(request.expiresAt) - now < 2 * DAY;
    if (!isOpen(request, now) || !(request.matchesHalf || isEnding)) return null;
    return (
        <Row wrap gap="xs">
            {request.matchesHalf && <Pill tone="success" icon="car-outline" text={t('feed.matchesHalf')} />}
            {isEnding && <Pill tone="warning" icon="time-outline" text={formatTimeLeft(request.expiresAt, now)} />}
        </Row>
    );
}
