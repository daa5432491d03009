.entry {
    display: flex;
    align-items: center;
    gap: 12px;
}
.entry > div {
    display: grid;
    flex: 1;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--space-xs);
}
.entry h2,
.entry h1,
.offer h3 {
    font-size: var(--type-lead);
}
.entry .picture {
    width: 72px;
    height: 72px;
    --icon-size: 48px;
}
.entry .drawing {
    background: var(--brand-tint);
}
.two-lines {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
}
.count {
    min-width: 24px;
    padding-inline: 6px;
    border-radius: 12px;
    background: var(--brand);
    color: var(--on-brand);
    font-size: var(--type-caption);
    font-weight: 700;
    line-height: 24px;
    text-align: center;
}
.thumbnail {
    width: 88px;
    height: 88px;
    border-radius: var(--radius-chip);
    background: var(--surface-muted);
    object-fit: cover;
}

.offers {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr));
    align-items: start;
    gap: var(--space-md);
}
.offer {
    gap: 12px;
}
.offer.agreed {
    border: 2px solid var(--success);
}
.offer.ended .price {
    color: var(--text-muted);
}
.offer .row > :is(.button, .confirm) {
    flex: 1 1 auto;
}
.offer summary {
    width: 100%;
}

/* A reversed column starts scrolled to its end, so the newest message shows without a script. */
.thread {
    display: flex;
    flex-direction: column-reverse;
    height: max(240px, 100dvh - 440px);
    overflow-y: auto;
}
.messages {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--space-sm);
}
.bubble {
    justify-self: start;
    max-width: 85%;
    padding: var(--space-sm) 14px;
    border: 1px solid var(--border);
    border-radius: var(--radius-control);
    background: var(--surface);
}
.bubble.own {
    justify-self: end;
    border-color: var(--brand);
    background: var(--brand);
    color: var(--on-brand);
}
.bubble.event {
    justify-self: center;
    border-color: var(--gold);
    font-size: var(--type-small);
    font-weight: 700;
    text-align: center;
}
.bubble small {
    display: block;
    color: var(--text-muted);
    font-size: var(--type-caption);
    font-weight: 400;
}
.bubble.own small {
    color: inherit;
    text-align: end;
}
.bubble .thumbnail {
    width: 200px;
    height: 160px;
    margin-block: 6px;
}
.thread .text-link {
    justify-self: center;
}
.conversation {
    gap: 12px;
    padding-top: var(--space-xs);
}
.composer {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: end;
    gap: var(--space-sm);
}
.composer > :not(.field:first-of-type, .button) {
    grid-column: 1 / -1;
}
.composer .button {
    grid-area: 1 / 2;
}
.pinned-price {
    display: grid;
    flex: none;
    justify-items: end;
}
