import type { ReactNode } from 'react';
import { limits } from '@contract/limits';
import { space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { InputBox } from './TextField';

interface SearchBoxProps {
    label: string;
    value: string;
    onChange: (text: string) => void;
    autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps): ReactNode {
    const { t } = useLanguage();
    const clear = (
        <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('common.clear')}
            onPress={() => onChange('')}
            style={{ marginEnd: -space.md }}
        />
    );
    return (
        <InputBox
            aria-label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            autoFocus={autoFocus}
            maxLength={limits.searchText}
            autoCorrect={false}
            enterKeyHint="search"
            before={<Icon name="search-outline" color="textMuted" />}
            after={value !== '' && clear}
        />
    );
}
