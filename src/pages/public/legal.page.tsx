import type { VNode } from 'preact';
import { inLanguage, signInAddress } from '../addresses';
import { Confirm } from '../components/form';
import { Layout } from '../components/layout';
import { Notice } from '../components/pieces';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';
import { deletionClauses, legalWords, privacyClauses, type Clause } from '../words/legal';

function Clauses({ clauses }: { clauses: Clause[] }): VNode {
    const { language } = useVisit();
    return (
        <div class="card panel stack prose">
            {clauses.map(({ heading, points }) => (
                <section>
                    <h2>{heading[language]}</h2>
                    <ul>
                        {points.map((point) => (
                            <li>{point[language]}</li>
                        ))}
                    </ul>
                </section>
            ))}
        </div>
    );
}

export function PrivacyPage({ operator }: { operator?: string }): VNode {
    const { language } = useVisit();
    const words = commonWords[language];
    return (
        <Layout title={words.privacy} path="/privacy" indexed>
            <div class="wrap narrow page stack">
                <h1>{words.privacy}</h1>
                {operator && (
                    <p class="secondary">
                        {legalWords[language].runBy} <bdi>{operator}</bdi>
                    </p>
                )}
                <Clauses clauses={privacyClauses} />
                <a class="text-link" href={inLanguage('/data-deletion', language)}>
                    {words.deletion}
                </a>
            </div>
        </Layout>
    );
}

export function DeletionPage({ stage }: { stage: 'signedOut' | 'signedIn' | 'received' }): VNode {
    const { language } = useVisit();
    const words = legalWords[language];
    const title = commonWords[language].deletion;
    return (
        <Layout title={title} path="/data-deletion" scripts={['forms']} indexed>
            <div class="wrap narrow page stack">
                <h1>{title}</h1>
                {stage === 'received' && <Notice tone="success">{words.received}</Notice>}
                <Clauses clauses={deletionClauses} />
                {stage === 'signedOut' && (
                    <>
                        <a class="button" href={signInAddress('/data-deletion')}>
                            {words.signInFirst}
                        </a>
                        <p class="muted">{words.inTheApp}</p>
                    </>
                )}
                {stage === 'signedIn' && (
                    <Confirm
                        action="/data-deletion"
                        label={words.askDeletion}
                        question={words.deletionQuestion}
                        answer={words.deletionYes}
                        destructive
                    />
                )}
            </div>
        </Layout>
    );
}
