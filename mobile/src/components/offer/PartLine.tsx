import type { ReactNode } from 'react';
import type { PartSummary } from '@contract/records/common';
import { useCarName } from '../../hooks/useBrands';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { PartThumbnail } from '../common/PartThumbnail';

interface PartLineProps {
    part: PartSummary;
    thumbnailUrl?: string;
    age?: string;
}

export function PartLine({ part, thumbnailUrl, age }: PartLineProps): ReactNode {
    const carName = useCarName();
    return (
        <Row style={{ gap: 12 }}>
            <PartThumbnail url={thumbnailUrl} brandId={part.brandId} size={48} />
            <Column grow>
                <AppText bold numberOfLines={2}>
                    {part.partName}
                </AppText>
                <Row>
                    <AppText size="small" color="textSecondary" numberOfLines={2} style={{ flex: 1 }}>
                        {carName(part)}
                    </AppText>
                    {age && (
                        <AppText size="caption" color="textMuted">
                            {age}
                        </AppText>
                    )}
                </Row>
            </Column>
        </Row>
    );
}
