import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { OfflineStrip } from './OfflineStrip';
import { Page } from './Page';

interface ScreenProps {
    title: string;
    /** Icon buttons at the end of the header. */
    actions?: ReactNode;
    /** When the data on show was fetched, for the offline strip. */
    syncedAt?: number;
    children: ReactNode;
}

export function Screen({ title, actions, syncedAt, children }: ScreenProps): ReactNode {
    const { t } = useLanguage();
    const navigation = useNavigation();
    return (
        <Page>
            <Row gap="xs" style={styles.header}>
                <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
                <AppText role="heading" size="lead" bold numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
                {actions}
            </Row>
            <OfflineStrip syncedAt={syncedAt} />
            {children}
        </Page>
    );
}

export function TabScreen({ title, actions, syncedAt, children }: ScreenProps): ReactNode {
    const { t } = useLanguage();
    const navigation = useNavigation();
    return (
        <Page>
            <Row gap="xs" style={[styles.header, styles.tabHeader]}>
                <AppText role="heading" size="title" bold numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
                {actions}
                <IconButton
                    icon="person-circle-outline"
                    label={t('common.profile')}
                    onPress={() => navigation.navigate('Profile')}
                />
            </Row>
            <OfflineStrip syncedAt={syncedAt} />
            {children}
        </Page>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 56, paddingStart: space.xs, paddingEnd: space.xs },
    tabHeader: { paddingStart: space.md },
    title: { flex: 1 }
});
