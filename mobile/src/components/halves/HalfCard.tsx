import type { ReactNode } from 'react';
import type { Half } from '@contract/records/account';
import { isolateLeftToRight } from '@contract/text';
import { useBrandName } from '../../hooks/useBrands';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';

interface HalfCardProps {
    half: Half;
    /** False once he has dropped its brand, whose requests he then no longer sees. */
    isInUse: boolean;
    disabled: boolean;
    onEdit: () => void;
    onRemove: () => void;
}

export function HalfCard({ half, isInUse, disabled, onEdit, onRemove }: HalfCardProps): ReactNode {
    const { t } = useLanguage();
    const { brandId, model, yearFrom, yearTo, section } = half;
    const car = `${useBrandName()(brandId)} ${model}`;
    return (
        <Card>
            <Row gap="xs">
                <Column grow gap="xs">
                    <AppText bold>{car}</AppText>
                    <Row wrap gap="xs">
                        <Pill tone="brand" text={t(`feed.sections.${section}`)} />
                        <Pill
                            text={yearFrom === yearTo ? String(yearFrom) : isolateLeftToRight(`${yearFrom}–${yearTo}`)}
                        />
                        {!isInUse && <Pill tone="warning" text={t('feed.notMyBrand')} />}
                    </Row>
                </Column>
                <IconButton
                    icon="create-outline"
                    label={t('feed.editHalf', { car })}
                    disabled={disabled}
                    onPress={onEdit}
                />
                <IconButton
                    icon="trash-outline"
                    color="danger"
                    label={t('feed.removeHalf', { car })}
                    disabled={disabled}
                    onPress={onRemove}
                />
            </Row>
        </Card>
    );
}
