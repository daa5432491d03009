import { zodResolver } from '@hookform/resolvers/zod';
import {
    get,
    useForm,
    type DefaultValues,
    type FieldError,
    type FieldValues,
    type Path,
    type Resolver,
    type UseFormReturn
} from 'react-hook-form';
import type * as z from 'zod';
import { describeProblem } from '@contract/problems';
import { describeError, isApiError } from '../utils/api-error';
import { haptics } from '../utils/haptics';
import { useLanguage } from './useLanguage';

export interface ContractForm<Typed extends FieldValues, Parsed> extends UseFormReturn<Typed, unknown, Parsed> {
    /** The sentence to show beside a field. */
    errorOf: (name: Path<Typed>) => string | undefined;
    /** Why the last submit failed, when no one field is to blame. */
    failure: string | undefined;
    submitWith: (save: (values: Parsed) => Promise<unknown>) => () => void;
}

/** A form checked by the same schema as the server uses. A failed save keeps what was typed. */
export function useContractForm<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, FieldValues>,
    defaultValues: Typed
): ContractForm<Typed, Parsed> {
    const { language } = useLanguage();
    const resolver = zodResolver(schema) as Resolver<Typed, unknown, Parsed>;
    const form = useForm<Typed, unknown, Parsed>({ resolver, defaultValues: defaultValues as DefaultValues<Typed> });
    const { errors, isSubmitting } = form.formState;

    const showRefusal = (error: unknown): void => {
        haptics.failure();
        const fields = Object.entries(isApiError(error) ? error.fields : {}).filter(([name]) => name in defaultValues);
        for (const [name, message] of fields) form.setError(name as Path<Typed>, { type: 'server', message });
        if (fields.length === 0) form.setError('root', { message: describeError(error) });
    };

    return {
        ...form,
        errorOf: (name) => {
            const error = get(errors, name) as FieldError | undefined;
            return error && (error.type === 'server' ? error.message : describeProblem(error.message ?? '', language));
        },
        failure: errors.root?.message,
        submitWith: (save) => () => {
            if (!isSubmitting) void form.handleSubmit((values) => save(values).catch(showRefusal), haptics.failure)();
        }
    };
}
