import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { looseSpelling } from '@contract/cities';
import { nameIn } from '@contract/language';
import { space, touchSize } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

interface Choice {
    id: string;
    name_en: string;
    name_ar: string;
}

interface ChoiceSheetProps {
    title: string;
    choices: readonly Choice[];
    chosenIds: readonly string[];
    onChoose: (id: string) => void;
    onClose: () => void;
    /** Stays open for more choices, until Done. */
    multiple?: boolean;
    /** Offers the typed text itself when nothing matches. */
    takesTyped?: boolean;
}

/** A list of brands or cities, searchable in either language. */
export function ChoiceSheet({
    title,
    choices,
    chosenIds,
    onChoose,
    onClose,
    multiple,
    takesTyped
}: ChoiceSheetProps): ReactNode {
    const { t, language } = useLanguage();
    const [typed, setTyped] = useState('');
    const wanted = looseSpelling(typed.trim());
    const matches = choices.filter(({ name_en, name_ar }) =>
        [name_en, name_ar].some((name) => looseSpelling(name).includes(wanted))
    );
    const choose = (id: string): void => {
        onChoose(id);
        if (!multiple) onClose();
    };
    const renderChoice = ({ item }: { item: Choice }): ReactElement => {
        const isChosen = chosenIds.includes(item.id);
        const name = nameIn(language, item);
        return (
            <Tappable
                role={multiple ? 'checkbox' : 'radio'}
                aria-checked={isChosen}
                aria-label={name}
                onPress={() => choose(item.id)}
                style={styles.choice}
            >
                <AppText bold={isChosen} color={isChosen ? 'brandText' : 'text'} style={styles.name}>
                    {name}
                </AppText>
                {(isChosen || multiple) && (
                    <Icon
                        name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                        size={24}
                        color={isChosen ? 'brandText' : 'inputBorder'}
                    />
                )}
            </Tappable>
        );
    };
    const nothing = takesTyped ? (
        <Button
            variant="secondary"
            label={t('common.useTyped', { text: typed.trim() })}
            onPress={() => choose(typed.trim())}
        />
    ) : (
        <AppText color="textMuted">{t('common.noMatch')}</AppText>
    );
    return (
        <Sheet tall title={title} onClose={onClose}>
            <SearchBox label={t('common.search')} value={typed} onChange={setTyped} />
            <FlatList
                data={matches}
                extraData={chosenIds}
                renderItem={renderChoice}
                initialNumToRender={16}
                ListEmptyComponent={nothing}
                keyboardShouldPersistTaps="handled"
            />
            {multiple && <Button label={t('common.done')} onPress={onClose} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    choice: {
        minHeight: touchSize,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.xs
    },
    name: { flex: 1 }
});
