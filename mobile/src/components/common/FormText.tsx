import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { ContractForm } from '../../hooks/useContractForm';
import type { FieldProps } from './Field';
import { TextField, type InputBoxProps } from './TextField';

interface FormTextProps<Typed extends FieldValues, Parsed> extends FieldProps, InputBoxProps {
    form: ContractForm<Typed, Parsed>;
    name: Path<Typed>;
    /** Reshapes the text as it is typed. */
    mask?: (typed: string) => string;
}

/** A text field of a form. It takes the focus when it is the first one with an error. */
export function FormText<Typed extends FieldValues, Parsed>({
    form,
    name,
    mask = String,
    ...props
}: FormTextProps<Typed, Parsed>): ReactNode {
    const { field } = useController({ control: form.control, name });
    return (
        <TextField
            ref={field.ref}
            value={String(field.value)}
            onChangeText={(typed) => field.onChange(mask(typed))}
            onBlur={field.onBlur}
            error={form.errorOf(name)}
            {...props}
        />
    );
}
