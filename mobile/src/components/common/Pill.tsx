import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Palette } from '@contract/theme';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

const tones = {
    neutral: { fill: 'surfaceMuted', ink: 'textSecondary' },
    brand: { fill: 'brandTint', ink: 'brandText' },
    success: { fill: 'successTint', ink: 'success' },
    warning: { fill: 'warningTint', ink: 'warning' },
    danger: { fill: 'dangerTint', ink: 'danger' }
} satisfies Record<string, { fill: keyof Palette; ink: keyof Palette }>;

export type Tone = keyof typeof tones;

interface ToneProps {
    text: string;
    tone?: Tone;
    icon?: IconName;
}

/** A short label that cannot be tapped: a status, a condition, a warranty. */
export function Pill({ text, tone = 'neutral', icon }: ToneProps): ReactNode {
    const { fill, ink } = tones[tone];
    return (
        <Row gap="xs" style={[styles.pill, { backgroundColor: usePalette()[fill] }]}>
            {icon && <Icon name={icon} size={14} color={ink} />}
            <AppText size="caption" bold color={ink} style={styles.text}>
                {text}
            </AppText>
        </Row>
    );
}

/** A sentence that the user should not miss. Children follow it, such as a button. */
export function Notice({
    text,
    tone = 'neutral',
    icon = 'information-circle-outline',
    children
}: ToneProps & { children?: ReactNode }): ReactNode {
    const { fill, ink } = tones[tone];
    return (
        <Row
            role={tone === 'danger' ? 'alert' : undefined}
            style={[styles.notice, { backgroundColor: usePalette()[fill] }]}
        >
            <Icon name={icon} color={ink} />
            <AppText size="small" color={ink} style={styles.sentence}>
                {text}
            </AppText>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    pill: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: space.sm,
        paddingVertical: 3,
        borderRadius: radius.chip
    },
    text: { flexShrink: 1 },
    notice: { padding: 12, borderRadius: radius.control },
    sentence: { flex: 1 }
});
