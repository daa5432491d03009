import type { VNode } from 'preact';
import { errorCatalogue, type ErrorCode } from '@contract/errors';
import { inLanguage } from '../addresses';
import { Layout } from '../components/layout';
import { EmptyState } from '../components/pieces';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';

export function ErrorPage({ code, path }: { code: ErrorCode; path: string }): VNode {
    const { language } = useVisit();
    const words = commonWords[language];
    const [title, hint] =
        code === 'not_found'
            ? [words.noSuchPage, words.noSuchPageHint]
            : [words.failed, errorCatalogue[code][language]];
    return (
        <Layout title={title} path={path}>
            <div class="wrap narrow page">
                <EmptyState heading="h1" icon="alert" title={title} hint={hint}>
                    {errorCatalogue[code].status >= 429 && (
                        <a class="button" href={path}>
                            {words.tryAgain}
                        </a>
                    )}
                    <a class="button quiet" href={inLanguage('/parts', language)}>
                        {words.browse}
                    </a>
                </EmptyState>
            </div>
        </Layout>
    );
}
