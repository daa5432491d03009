import type { ComponentChildren, VNode } from 'preact';
import { errorCatalogue, type ErrorCode } from '@contract/errors';
import { withQuery } from '../addresses';
import type { Icon } from '../assets/icons';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';

export type Tone = 'brand' | 'success' | 'warning' | 'danger';

export function Pill({ tone, icon, children }: { tone?: Tone; icon?: Icon; children: ComponentChildren }): VNode {
    return (
        <span class={tone ? `pill tone-${tone}` : 'pill'} data-icon={icon}>
            {children}
        </span>
    );
}

export function Notice({ tone, children }: { tone: Tone; children: ComponentChildren }): VNode {
    return (
        <p
            class={`notice tone-${tone}`}
            role={tone === 'danger' ? 'alert' : 'status'}
            data-icon={tone === 'success' ? 'check' : 'alert'}
        >
            <span>{children}</span>
        </p>
    );
}

export function RefusalNotice({ code }: { code?: ErrorCode }): VNode | null {
    const { language } = useVisit();
    return code ? <Notice tone="danger">{errorCatalogue[code][language]}</Notice> : null;
}

interface EmptyStateProps {
    icon: Icon;
    title: string;
    hint: string;
    heading?: 'h1' | 'h2';
    children?: ComponentChildren;
}

export function EmptyState({ icon, title, hint, heading: Heading = 'h2', children }: EmptyStateProps): VNode {
    return (
        <div class="card empty">
            <span class="disc" data-icon={icon} />
            <Heading>{title}</Heading>
            <p>{hint}</p>
            {children && <div class="row">{children}</div>}
        </div>
    );
}

export function BackLink({ href, children }: { href: string; children: string }): VNode {
    return (
        <a class="text-link" href={href} data-icon="back">
            {children}
        </a>
    );
}

export interface Place {
    cursor?: string;
    nextCursor: string | null;
}

export function Pager({ firstPage, cursor, nextCursor }: Place & { firstPage: string }): VNode | null {
    const words = commonWords[useVisit().language];
    if (!cursor && !nextCursor) return null;
    return (
        <nav class="row pager" aria-label={words.pages}>
            {cursor && (
                <a class="button quiet" href={firstPage}>
                    {words.firstPage}
                </a>
            )}
            {nextCursor && (
                <a class="button" rel="next" href={withQuery(firstPage, { cursor: nextCursor })}>
                    {words.nextPage}
                </a>
            )}
        </nav>
    );
}
