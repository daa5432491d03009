import type { VNode } from 'preact';
import { signInAddress } from '../addresses';
import { HiddenFields, PhotoField, type FormState } from '../components/form';
import { Layout } from '../components/layout';
import { RefusalNotice } from '../components/pieces';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';

interface UnsentPageProps {
    action: string;
    form: FormState;
    takesSeveralPhotos: boolean;
}

/** Holds what he typed into a form that could not be taken just then, so that he can send it again. */
export function UnsentPage({ action, form, takesSeveralPhotos }: UnsentPageProps): VNode {
    const words = commonWords[useVisit().language];
    const isSignedOut = form.refusal === 'signed_out';
    return (
        <Layout title={words.unsent} path={action} scripts={['forms']}>
            <div class="wrap slim page">
                <form class="card panel trimmed stack" method="post" action={action} enctype="multipart/form-data">
                    <h1>{words.unsent}</h1>
                    <RefusalNotice code={form.refusal} />
                    <p class="secondary">{words.unsentHint}</p>
                    {isSignedOut && (
                        <a class="button quiet" href={signInAddress('/my/requests')} target="_blank">
                            {words.signInAside}
                        </a>
                    )}
                    <HiddenFields values={form.values} />
                    <PhotoField form={form} label={words.photosAgain} multiple={takesSeveralPhotos} />
                    <button class="button">{words.sendAgain}</button>
                </form>
            </div>
        </Layout>
    );
}
