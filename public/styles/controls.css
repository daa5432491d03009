.button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: var(--space-sm);
    min-height: var(--touch);
    padding: var(--space-sm) 20px;
    border: 1px solid transparent;
    border-radius: var(--radius-control);
    background: var(--brand);
    color: var(--on-brand);
    font-weight: 700;
    line-height: 1.3;
    text-align: center;
    text-decoration: none;
    overflow-wrap: normal;
    cursor: pointer;
    transition:
        filter 0.15s,
        scale 0.1s;
}
.button:hover {
    filter: brightness(1.08);
}
:is(.button, .chip, a.card):active {
    scale: 0.98;
}
form[aria-busy] .button {
    opacity: 0.6;
    cursor: progress;
}
.gold {
    background: var(--gold);
    color: var(--on-gold);
}
.quiet,
.danger {
    border-color: var(--input-border);
    background: var(--surface);
    color: var(--text);
}
.danger {
    color: var(--danger);
}
.text-link {
    display: inline-flex;
    align-items: center;
    justify-self: start;
    gap: var(--space-xs);
    min-height: 44px;
    padding: 0;
    border: 0;
    background: none;
    color: var(--brand-text);
    font-weight: 700;
    text-decoration: none;
    cursor: pointer;
}
.text-link:is(:hover, :active) {
    text-decoration: underline;
}

.card {
    padding: var(--space-md);
    border: 1px solid var(--border);
    border-radius: var(--radius-card);
    background: var(--surface);
    box-shadow: 0 2px 10px rgb(0 0 0 / 4%);
}
a.card {
    color: inherit;
    text-decoration: none;
    transition:
        border-color 0.15s,
        box-shadow 0.15s,
        scale 0.1s;
}
a.card:hover {
    border-color: var(--gold);
    box-shadow: 0 8px 24px rgb(0 0 0 / 10%);
}
.panel {
    padding: var(--space-lg) var(--space-md);
}
.trimmed {
    border-top: 4px solid var(--gold);
}

.pills {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
}
.pill {
    display: inline-flex;
    align-items: center;
    gap: var(--space-xs);
    padding: 3px 10px;
    border-radius: var(--radius-chip);
    background: var(--surface-muted);
    color: var(--text-secondary);
    font-size: var(--type-caption);
    font-weight: 700;
}
.tone-brand {
    background: var(--brand-tint);
    color: var(--brand-text);
}
.tone-success {
    background: var(--success-tint);
    color: var(--success);
}
.tone-warning {
    background: var(--warning-tint);
    color: var(--warning);
}
.tone-danger {
    background: var(--danger-tint);
    color: var(--danger);
}
.price {
    color: var(--brand-text);
    font-size: var(--type-lead);
    font-weight: 700;
}
.price.large {
    font-size: var(--type-display);
    line-height: 1.2;
}
.notice {
    display: flex;
    gap: var(--space-sm);
    padding: 12px var(--space-md);
    border-radius: var(--radius-control);
}
.notice::before {
    margin-top: 0.2em;
}

.disc {
    display: grid;
    flex: none;
    place-items: center;
    width: 56px;
    height: 56px;
    border-radius: 50%;
    background: var(--brand-tint);
    color: var(--brand-text);
    --icon-size: 28px;
}
.empty {
    display: grid;
    justify-items: center;
    gap: 12px;
    padding-block: 40px;
    text-align: center;
}
.empty p {
    max-width: 46ch;
    color: var(--text-secondary);
}
.empty :is(h1, h2) {
    font-size: var(--type-title);
}
.empty .row,
.pager {
    justify-content: center;
}

.field {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    align-content: start;
}
.field > label {
    font-size: var(--type-small);
    font-weight: 700;
}
.field > label .muted {
    font-weight: 400;
}
.input {
    width: 100%;
    min-height: var(--touch);
    padding: 10px 14px;
    border: 1px solid var(--input-border);
    border-radius: var(--radius-control);
    background: var(--surface);
    color: var(--text);
}
/* An input clips its text to the line, which would take the dots from under a final ي. */
input.input:not([type='file']),
.search-box input {
    padding-block: 0;
    line-height: 2.25;
}
select.input {
    height: var(--touch);
    padding-block: 0;
}
textarea.input {
    resize: vertical;
}
::placeholder {
    color: var(--text-muted);
    opacity: 1;
}
.input[aria-invalid] {
    border-color: var(--danger);
    box-shadow: 0 0 0 1px var(--danger);
}
.input[type='file'] {
    padding: 6px;
    border-style: dashed;
    color: var(--text-muted);
    font-size: var(--type-small);
}
::file-selector-button {
    min-height: 44px;
    margin-inline-end: var(--space-sm);
    padding-inline: 14px;
    border: 0;
    border-radius: var(--radius-chip);
    background: var(--brand-tint);
    color: var(--brand-text);
    font: inherit;
    font-weight: 700;
    cursor: pointer;
}
.input[autocomplete='one-time-code'] {
    font-size: var(--type-title);
    font-weight: 700;
    letter-spacing: 0.3em;
    text-align: center;
}
.problem {
    color: var(--danger);
    font-size: var(--type-small);
    font-weight: 700;
}
.check {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: var(--touch);
    cursor: pointer;
}
.check input {
    flex: none;
    width: 24px;
    height: 24px;
    accent-color: var(--brand);
}
.pair {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr));
    gap: var(--space-md);
}

.confirm[open] {
    width: 100%;
}
.confirm[open] > summary {
    border-color: var(--input-border);
    background: var(--surface);
    color: var(--text);
}
.confirm[open] .when-shut,
.confirm:not([open]) .when-open {
    display: none;
}
.confirm form {
    margin-top: var(--space-sm);
    padding: var(--space-md);
    border-radius: var(--radius-control);
    background: var(--surface-muted);
}

.toast {
    position: fixed;
    z-index: 1;
    inset: var(--space-md) var(--space-md) auto;
    max-width: 480px;
    margin-inline: auto;
}
.toast a {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: var(--space-md);
    border: 1px solid var(--gold);
    border-radius: var(--radius-control);
    background: var(--night);
    color: var(--on-brand);
    font-weight: 700;
    text-decoration: none;
    box-shadow: 0 12px 32px rgb(0 0 0 / 30%);
}

@media (min-width: 760px) {
    .panel {
        padding: var(--space-xl);
    }
}

select.input {
    padding-inline-end: 36px;
    appearance: none;
    background-image: conic-gradient(from -45deg at bottom, var(--text-muted) 90deg, transparent 0);
    background-position: right 16px center;
    background-repeat: no-repeat;
    background-size: 12px 6px;
}
[dir='rtl'] select.input {
    background-position: left 16px center;
}
