import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { thumbnailOf } from '@contract/media';
import type { Message } from '@contract/records/chat';
import { radius, space } from '@contract/theme';
import { useRefusedMessage } from '../../hooks/useComposer';
import { useLanguage } from '../../hooks/useLanguage';
import { themedStyles } from '../../hooks/useTheme';
import type { Outgoing } from '../../stores/outbox.store';
import { ApiError, describeError } from '../../utils/api-error';
import { formatMoment } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Photo } from '../common/Photo';
import { PhotoViewer } from '../common/PhotoViewer';
import { Tappable } from '../common/Tappable';
import { KeptPhoto } from '../photos/KeptPhoto';

// Each has a word as well as an icon, since colour alone is lost in sunlight.
const tickIcons = {
    pending: 'time-outline',
    failed: 'alert-circle-outline',
    delivered: 'checkmark',
    read: 'checkmark-done'
} as const;

interface BubbleProps {
    body: string | null;
    moment?: string;
    /** Only his own messages have one. */
    tick?: keyof typeof tickIcons;
    children?: ReactNode;
}

function Bubble({ body, moment, tick, children }: BubbleProps): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const quiet = tick ? 'onNightMuted' : 'textMuted';
    return (
        <View testID="message" style={[styles.bubble, tick ? styles.own : styles.other]}>
            {children}
            {Boolean(body) && (
                <AppText selectable color={tick ? 'onBrand' : 'text'}>
                    {body}
                </AppText>
            )}
            <Row gap="xs" style={styles.footnote}>
                {moment && (
                    <AppText size="caption" color={quiet}>
                        {moment}
                    </AppText>
                )}
                {tick && (
                    <>
                        <Icon name={tickIcons[tick]} size={16} color={tick === 'read' ? 'gold' : quiet} />
                        <AppText size="caption" color={quiet}>
                            {t(`chat.ticks.${tick}`)}
                        </AppText>
                    </>
                )}
            </Row>
        </View>
    );
}

function SentPhoto({ url }: { url: string }): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const [isOpen, setOpen] = useState(false);
    return (
        <>
            <Tappable aria-label={t('chat.openPhoto')} onPress={() => setOpen(true)}>
                <Photo url={thumbnailOf(url)} style={styles.photo} />
            </Tappable>
            {isOpen && <PhotoViewer urls={[url]} onClose={() => setOpen(false)} />}
        </>
    );
}

export function MessageBubble({ message, isOwn, now }: { message: Message; isOwn: boolean; now: number }): ReactNode {
    const { t } = useLanguage();
    const { body, imageUrl, sentAt, readAt } = message;
    const tick = readAt ? 'read' : 'delivered';
    return (
        <Bubble
            body={body || (imageUrl ? null : t('chat.erased'))}
            moment={formatMoment(sentAt, now)}
            tick={isOwn ? tick : undefined}
        >
            {imageUrl && <SentPhoto url={imageUrl} />}
        </Bubble>
    );
}

export function OutgoingBubble({ entry }: { entry: Outgoing }): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const { retry, remove } = useRefusedMessage(entry);
    return (
        <Column gap="xs">
            <Bubble body={entry.body} tick={entry.refusal ? 'failed' : 'pending'}>
                {entry.photoId && <KeptPhoto id={entry.photoId} style={styles.photo} />}
            </Bubble>
            {entry.refusal && (
                <View style={styles.refusal}>
                    <AppText role="alert" size="small" color="danger">
                        {describeError(new ApiError(entry.refusal))}
                    </AppText>
                    <Row style={styles.footnote}>
                        <Button compact variant="quiet" label={t('chat.remove')} onPress={remove} />
                        <Button compact variant="plain" icon="refresh" label={t('common.retry')} onPress={retry} />
                    </Row>
                </View>
            )}
        </Column>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        bubble: {
            maxWidth: '84%',
            paddingHorizontal: 12,
            paddingTop: space.sm,
            paddingBottom: space.xs,
            borderRadius: radius.control
        },
        own: { alignSelf: 'flex-end', borderBottomEndRadius: space.xs, backgroundColor: palette.brand },
        other: {
            alignSelf: 'flex-start',
            borderBottomStartRadius: space.xs,
            borderWidth: 1,
            borderColor: palette.border,
            backgroundColor: palette.surface
        },
        footnote: { justifyContent: 'flex-end' },
        photo: { width: 208, height: 156, marginVertical: space.xs, borderRadius: radius.chip },
        refusal: { maxWidth: '84%', alignSelf: 'flex-end' }
    })
);
