import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Row } from './Layout';

export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
    return (
        <Row gap="md" style={{ justifyContent: 'space-between' }}>
            <AppText size="small" color="textMuted">
                {label}
            </AppText>
            <AppText size="small" bold style={{ flexShrink: 1 }}>
                {value}
            </AppText>
        </Row>
    );
}
