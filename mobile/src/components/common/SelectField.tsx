import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, touchSize } from '@contract/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface SelectFieldProps extends FieldProps {
    value: string;
    placeholder: string;
    onPress: () => void;
}

/** Looks like an input, and opens a sheet. */
export function SelectField({ value, placeholder, onPress, ...field }: SelectFieldProps): ReactNode {
    const styles = useStyles();
    return (
        <Field {...field}>
            <Tappable
                aria-label={`${field.label}: ${value || placeholder}`}
                onPress={onPress}
                style={[styles.box, Boolean(field.error) && styles.invalid]}
            >
                <AppText color={value ? 'text' : 'textMuted'} style={styles.value}>
                    {value || placeholder}
                </AppText>
                <Icon name="chevron-down" />
            </Tappable>
        </Field>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        box: {
            minHeight: touchSize + 2,
            flexDirection: 'row',
            alignItems: 'center',
            paddingHorizontal: space.md,
            paddingVertical: space.sm,
            borderRadius: radius.control,
            borderWidth: 1,
            borderColor: palette.inputBorder,
            backgroundColor: palette.surface
        },
        invalid: { borderColor: palette.danger },
        value: { flex: 1 }
    })
);
