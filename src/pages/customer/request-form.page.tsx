import type { VNode } from 'preact';
import { cities } from '@contract/cities';
import { nameIn } from '@contract/language';
import { withQuery } from '../addresses';
import { Field, HiddenFields, PhotoField, TextArea, TextField, type FormState } from '../components/form';
import { Layout } from '../components/layout';
import { activeBrands, choicesOf, Options } from '../components/options';
import { RefusalNotice } from '../components/pieces';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';
import { requestWords } from '../words/requests';

function Suggestions({ id, names }: { id: string; names: string[] }): VNode {
    return (
        <datalist id={id}>
            {names.map((name) => (
                <option value={name} />
            ))}
        </datalist>
    );
}

export function RequestFormPage({ form, models }: { form: FormState; models: string[] }): VNode {
    const visit = useVisit();
    const { language } = visit;
    const words = requestWords[language];
    const labels = commonWords[language];
    const { brandId, model, year, partName, formId } = form.values;
    return (
        <Layout
            scripts={['forms']}
            title={labels.ask}
            path={withQuery('/my/requests/new', { brandId, model, year, partName })}
        >
            <div class="wrap narrow page stack">
                <div>
                    <h1>{labels.ask}</h1>
                    <p class="secondary">{words.formHint}</p>
                </div>
                <form
                    class="card panel trimmed stack"
                    method="post"
                    action="/my/requests/new"
                    enctype="multipart/form-data"
                    noValidate
                >
                    <RefusalNotice code={form.refusal} />
                    <HiddenFields values={{ formId }} />
                    <div class="pair">
                        <Field form={form} name="brandId" label={labels.brand}>
                            {(control) => (
                                <select {...control}>
                                    <Options
                                        choices={[['', words.chooseBrand], ...choicesOf(activeBrands(visit), language)]}
                                        chosen={brandId}
                                    />
                                </select>
                            )}
                        </Field>
                        <TextField
                            form={form}
                            name="model"
                            label={labels.model}
                            typing={{ list: 'models', autocomplete: 'off' }}
                        />
                    </div>
                    <div class="pair">
                        <TextField form={form} name="year" label={labels.year} typing={{ inputMode: 'numeric' }} />
                        <TextField
                            form={form}
                            name="vin"
                            label={words.vin}
                            optional
                            typing={{ dir: 'ltr', autocapitalize: 'characters' }}
                        />
                    </div>
                    <TextField form={form} name="partName" label={words.partName} hint={words.partNameHint} />
                    <TextArea form={form} name="description" label={words.description} rows={3} optional />
                    <TextField form={form} name="city" label={words.yourCity} typing={{ list: 'cities' }} />
                    <PhotoField form={form} label={words.photos} hint={words.photosHint} multiple />
                    <button class="button">{words.post}</button>
                </form>
                <Suggestions id="models" names={models} />
                <Suggestions id="cities" names={cities.map((city) => nameIn(language, city))} />
            </div>
        </Layout>
    );
}
