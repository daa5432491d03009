import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Offer } from '@contract/records/offer';
import { useShop } from '../../hooks/useAccount';
import { useLanguage } from '../../hooks/useLanguage';
import { movesOf, useOfferMove, type StatusMove } from '../../hooks/useOfferMove';
import { useOnline } from '../../hooks/useOnline';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

const looks = {
    withdraw: { variant: 'danger', icon: 'arrow-undo-outline' },
    markSold: { variant: 'primary', icon: 'checkmark' },
    markNotSold: { variant: 'secondary', icon: 'close' }
} as const;

function MoveButton({ offer, move }: { offer: Offer; move: StatusMove }): ReactNode {
    const { t } = useLanguage();
    const { run, isBusy } = useOfferMove(offer, move);
    return (
        <Button
            compact
            {...looks[move.action]}
            label={t(`offers.${move.action}.label`)}
            busy={isBusy}
            disabled={!useOnline()}
            onPress={() => run()}
            style={styles.action}
        />
    );
}

export function OfferFormButton({ offer, label }: { offer: Offer; label: string }): ReactNode {
    const navigation = useNavigation();
    const open = (): void => navigation.navigate('OfferForm', { requestId: offer.requestId, offerId: offer.id });
    return <Button compact icon="create-outline" label={label} onPress={open} style={styles.action} />;
}

/** The moves that the offer's status allows its merchant. */
export function OfferActions({ offer }: { offer: Offer }): ReactNode {
    const { t } = useLanguage();
    const moves = movesOf(offer);
    if (useShop()?.status !== 'approved' || moves.length === 0) return null;
    return (
        <Row wrap>
            {moves.map((move) =>
                move.action === 'edit' ? (
                    <OfferFormButton key={move.action} offer={offer} label={t('offers.edit')} />
                ) : (
                    <MoveButton key={offer.id + move.action} offer={offer} move={move} />
                )
            )}
        </Row>
    );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
