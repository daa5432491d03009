import type { ReactNode } from 'react';
import type { PartSummary } from '@contract/records/common';
import { useCarName } from '../../hooks/useBrands';
import { AppText } from './AppText';

/** The part's name over its car's, each cut to this many lines. Put it in a column. */
export function PartTitle({ part, lines }: { part: PartSummary; lines: number }): ReactNode {
    const carName = useCarName();
    return (
        <>
            <AppText bold numberOfLines={lines}>
                {part.partName}
            </AppText>
            <AppText size="small" color="textSecondary" numberOfLines={lines}>
                {carName(part)}
            </AppText>
        </>
    );
}
