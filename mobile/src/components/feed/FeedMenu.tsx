import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';

const entries = [
    { screen: 'Halves', icon: 'car-outline', title: 'feed.halves', hint: 'feed.halvesShort' },
    { screen: 'SkippedRequests', icon: 'eye-off-outline', title: 'feed.skipped', hint: 'feed.skippedShort' }
] as const;

export function FeedMenu(): ReactNode {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const [isOpen, setOpen] = useState(false);
    const go = (screen: (typeof entries)[number]['screen']): void => {
        setOpen(false);
        navigation.navigate(screen);
    };
    return (
        <>
            <IconButton icon="options-outline" label={t('feed.menu')} onPress={() => setOpen(true)} />
            {isOpen && (
                <Sheet title={t('feed.menu')} onClose={() => setOpen(false)}>
                    {entries.map(({ screen, icon, title, hint }) => (
                        <Card key={screen} onPress={() => go(screen)}>
                            <Row gap="md">
                                <Icon name={icon} size={24} color="brandText" />
                                <Column grow>
                                    <AppText bold>{t(title)}</AppText>
                                    <AppText size="small" color="textSecondary">
                                        {t(hint)}
                                    </AppText>
                                </Column>
                                <Icon name="chevron-forward" color="textMuted" />
                            </Row>
                        </Card>
                    ))}
                </Sheet>
            )}
        </>
    );
}
