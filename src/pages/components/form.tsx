import type { ComponentChildren, InputHTMLAttributes, VNode } from 'preact';
import type { ErrorCode } from '@contract/errors';
import type { Bilingual } from '@contract/language';
import { thumbnailOf } from '@contract/media';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';
import { requestWords } from '../words/requests';

/** A form as it is shown, the first time or again after a refusal. */
export interface FormState {
    values: Partial<Record<string, string>>;
    /** Photos that are already stored, so that a refused form need not upload them again. */
    photoUrls?: string[];
    refusal?: ErrorCode;
    problems?: Partial<Record<string, Bilingual>>;
}

interface FieldProps {
    form: FormState;
    name: string;
    label: string;
    hint?: string;
    optional?: boolean;
    labelUnseen?: boolean;
}

interface ControlProps {
    id: string;
    name: string;
    class: string;
    required: boolean;
    'aria-invalid'?: true;
    'aria-describedby'?: string;
}

/** A label, a control, and its problem or hint beside it. */
export function Field(props: FieldProps & { children: (control: ControlProps) => ComponentChildren }): VNode {
    const { form, name, label, hint, optional, labelUnseen, children } = props;
    const { language } = useVisit();
    const problem = form.problems?.[name]?.[language];
    const note = problem ?? hint;
    return (
        <div class="field">
            <label for={name} class={labelUnseen ? 'unseen' : undefined}>
                {label}
                {optional && !labelUnseen && <span class="muted"> {commonWords[language].optional}</span>}
            </label>
            {children({
                id: name,
                name,
                class: 'input',
                required: !optional,
                'aria-invalid': problem ? true : undefined,
                'aria-describedby': note && `${name}-note`
            })}
            {note && (
                <p id={`${name}-note`} class={problem ? 'problem' : 'muted'}>
                    {note}
                </p>
            )}
        </div>
    );
}

type Typing = Pick<InputHTMLAttributes, 'inputMode' | 'autocomplete' | 'autocapitalize' | 'autofocus' | 'dir' | 'list'>;

export function TextField({ typing, ...field }: FieldProps & { typing?: Typing }): VNode {
    return (
        <Field {...field}>
            {(control) => <input {...control} {...typing} value={field.form.values[field.name]} />}
        </Field>
    );
}

export function TextArea({ rows, placeholder, ...field }: FieldProps & { rows: number; placeholder?: string }): VNode {
    return (
        <Field {...field}>
            {(control) => (
                <textarea {...control} rows={rows} placeholder={placeholder} value={field.form.values[field.name]} />
            )}
        </Field>
    );
}

export function PhotoField({ multiple, ...field }: Omit<FieldProps, 'name'> & { multiple?: boolean }): VNode {
    const words = requestWords[useVisit().language];
    return (
        <Field {...field} name="photos" optional>
            {(control) => (
                <>
                    {field.form.photoUrls?.map((url) => (
                        <label class="check">
                            <img class="thumbnail" src={thumbnailOf(url)} alt="" />
                            <input type="checkbox" name="photoUrls" value={url} checked />
                            {words.keepPhoto}
                        </label>
                    ))}
                    <input {...control} type="file" accept="image/jpeg,image/png,image/webp" multiple={multiple} />
                </>
            )}
        </Field>
    );
}

export function HiddenFields({ values }: { values: Record<string, string | number | undefined> }): VNode {
    return (
        <>
            {Object.entries(values).map(([name, value]) => (
                <input type="hidden" name={name} value={value} />
            ))}
        </>
    );
}

interface ConfirmProps {
    action: string;
    label: string;
    question: string;
    answer: string;
    values?: Record<string, string | number>;
    destructive?: boolean;
}

/** An action that cannot be undone asks first. A disclosure does that without a script. */
export function Confirm({ action, label, question, answer, values = {}, destructive }: ConfirmProps): VNode {
    return (
        <details class="confirm">
            <summary class={destructive ? 'button quiet' : 'button'}>
                <span class="when-shut">{label}</span>
                <span class="when-open">{commonWords[useVisit().language].cancel}</span>
            </summary>
            <form class="stack" method="post" action={action}>
                <p>{question}</p>
                <HiddenFields values={values} />
                <button class={destructive ? 'button danger' : 'button'}>{answer}</button>
            </form>
        </details>
    );
}
