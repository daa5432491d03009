import type { VNode } from 'preact';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';
import { shopWords } from '../words/shop';

export function Invitation({ href }: { href: string }): VNode {
    const { language } = useVisit();
    const words = shopWords[language];
    return (
        <section class="section invitation row spread">
            <div>
                <h2>{words.notListed}</h2>
                <p>{words.notListedHint}</p>
            </div>
            <a class="button gold" href={href} data-icon="plus">
                {commonWords[language].ask}
            </a>
        </section>
    );
}
