import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';

export interface FieldProps {
    label: string;
    hint?: string;
    error?: string;
}

/** A label above a control, and its error or hint under it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
    return (
        <Column gap="xs">
            <AppText size="small" bold color="textSecondary">
                {label}
            </AppText>
            {children}
            {error ? (
                <AppText role="alert" size="small" color="danger">
                    {error}
                </AppText>
            ) : (
                Boolean(hint) && (
                    <AppText size="small" color="textMuted">
                        {hint}
                    </AppText>
                )
            )}
        </Column>
    );
}
