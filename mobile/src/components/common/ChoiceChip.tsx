import { useState, type ComponentProps, type ReactNode } from 'react';
import { nameIn } from '@contract/language';
import { useLanguage } from '../../hooks/useLanguage';
import { Chip } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';

interface ChoiceChipProps {
    label: string;
    choices: ComponentProps<typeof ChoiceSheet>['choices'];
    chosenId: string | null | undefined;
    onChange: (id: string | undefined) => void;
}

/** A filter with too many choices for a row: it opens a sheet, and once set, a tap clears it. */
export function ChoiceChip({ label, choices, chosenId, onChange }: ChoiceChipProps): ReactNode {
    const { language } = useLanguage();
    const [isChoosing, setChoosing] = useState(false);
    const chosen = choices.find(({ id }) => id === chosenId);
    return (
        <>
            {chosen ? (
                <Chip selected icon="close" label={nameIn(language, chosen)} onPress={() => onChange(undefined)} />
            ) : (
                <Chip icon="chevron-down" label={label} onPress={() => setChoosing(true)} />
            )}
            {isChoosing && (
                <ChoiceSheet
                    title={label}
                    choices={choices}
                    chosenIds={[]}
                    onChoose={onChange}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
}
