import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radius, space, touchSize, typeSize } from '@contract/theme';
import { fontFor } from '../../constants/fonts';
import { useLanguage } from '../../hooks/useLanguage';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

export interface InputBoxProps extends TextInputProps {
    ref?: Ref<TextInput>;
    invalid?: boolean;
    bold?: boolean;
    /** For phones and codes, whose digit groups would swap places in an Arabic line. */
    leftToRight?: boolean;
    before?: ReactNode;
    after?: ReactNode;
}

/** The bordered input alone. Give it an `aria-label`, or use TextField. */
export function InputBox({
    invalid,
    bold = false,
    leftToRight,
    before,
    after,
    style,
    onFocus,
    onBlur,
    ...props
}: InputBoxProps): ReactNode {
    const { language, direction } = useLanguage();
    const [isFocused, setFocused] = useState(false);
    const styles = useStyles();
    // Unlike a Text's, an input's left and right are never mirrored.
    const look = {
        fontFamily: fontFor(language, bold, props.value),
        textAlign: direction === 'rtl' ? 'right' : 'left',
        ...(leftToRight && { writingDirection: 'ltr' as const })
    } as const;
    return (
        <Row style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
            {before}
            <TextInput
                placeholderTextColor={usePalette().textMuted}
                {...props}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                style={[styles.input, look, props.multiline && styles.multiline, style]}
            />
            {after}
        </Row>
    );
}

export function TextField({ label, hint, error, ...props }: FieldProps & InputBoxProps): ReactNode {
    return (
        <Field label={label} hint={hint} error={error}>
            <InputBox aria-label={label} invalid={Boolean(error)} {...props} />
        </Field>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        box: {
            paddingHorizontal: space.md,
            borderRadius: radius.control,
            borderWidth: 1,
            borderColor: palette.inputBorder,
            backgroundColor: palette.surface
        },
        focused: {
            borderColor: palette.brandText,
            outlineColor: palette.brandText,
            outlineStyle: 'solid',
            outlineWidth: 1
        },
        invalid: { borderColor: palette.danger, outlineColor: palette.danger },
        // The box draws the focus ring, so the input's own is switched off.
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: touchSize,
            paddingVertical: space.sm,
            paddingHorizontal: 0,
            fontSize: typeSize.body,
            color: palette.text,
            outlineStyle: 'solid',
            outlineWidth: 0
        },
        multiline: { paddingVertical: 12, textAlignVertical: 'top' }
    })
);
