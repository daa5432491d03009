*,
::before,
::after {
    box-sizing: border-box;
    margin: 0;
}
html {
    color-scheme: light dark;
    -webkit-text-size-adjust: 100%;
}
body {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    background: var(--background);
    color: var(--text);
    font:
        var(--type-body) / 1.55 Inter,
        'IBM Plex Sans Arabic',
        system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}
main {
    flex: 1;
    padding-bottom: 48px;
}
h1,
h2,
h3 {
    line-height: 1.35;
}
h1 {
    font-size: var(--type-title);
}
h2 {
    font-size: var(--type-lead);
}
h3 {
    font-size: var(--type-body);
}
a {
    color: var(--brand-text);
}
ul[class],
ol[class] {
    padding: 0;
    list-style: none;
}
img {
    display: block;
    max-width: 100%;
}
button,
input,
select,
textarea {
    font: inherit;
}
summary {
    cursor: pointer;
    list-style: none;
}
summary::-webkit-details-marker {
    display: none;
}
:focus-visible {
    outline: 3px solid var(--focus, var(--brand-text));
    outline-offset: 2px;
}
[hidden] {
    display: none !important;
}

.wrap {
    width: 100%;
    max-width: 1160px;
    margin-inline: auto;
    padding-inline: var(--space-md);
}
.narrow {
    max-width: 720px;
}
.slim {
    max-width: 480px;
}
.page {
    padding-top: var(--space-lg);
}
.stack {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--space-md);
    align-content: start;
}
.row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-sm);
}
.spread {
    justify-content: space-between;
}
.section {
    margin-top: 40px;
}
.muted {
    color: var(--text-muted);
    font-size: var(--type-small);
}
.secondary {
    color: var(--text-secondary);
}
.written {
    white-space: pre-line;
}
.unseen,
.skip:not(:focus) {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
}
.skip {
    padding: var(--space-md);
}

/* Icons and drawings are masks, so they take the colour of their text and add nothing to a page's markup. */
[data-icon]::before {
    content: '';
    display: inline-block;
    flex: none;
    width: var(--icon-size, 1.2em);
    height: var(--icon-size, 1.2em);
    background: currentColor;
    vertical-align: -0.22em;
    -webkit-mask: var(--icon) center / contain no-repeat;
    mask: var(--icon) center / contain no-repeat;
}
[dir='rtl'] :is([data-icon='back'], [data-icon='send'])::before {
    scale: -1 1;
}

.masthead {
    background: var(--surface);
    border-bottom: 1px solid var(--border);
}
.masthead .wrap {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    padding-block: var(--space-xs);
}
.masthead a:not(.button) {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: var(--space-xs);
    min-width: 44px;
    min-height: var(--touch);
    color: var(--text-secondary);
    text-decoration: none;
    white-space: nowrap;
}
.masthead a:not(.button):is(:hover, :active, [aria-current]) {
    color: var(--brand-text);
}
.masthead a.logo {
    flex: 1;
    justify-content: start;
    gap: var(--space-sm);
    color: var(--text);
    font-weight: 700;
}
.logo img {
    border-radius: 10px;
}
.tool {
    --icon-size: 22px;
    font-size: var(--type-small);
}
.masthead nav {
    display: flex;
    flex-wrap: wrap;
    order: 1;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    font-size: var(--type-small);
    font-weight: 700;
}
.masthead nav [aria-current]:not(.button) {
    box-shadow: inset 0 -3px var(--gold);
}
.masthead .button {
    min-height: 44px;
    padding: 0 12px;
}

.footer {
    padding-block: var(--space-xl);
    border-top: 3px solid var(--gold);
    background: var(--night);
    color: var(--on-night-muted);
    font-size: var(--type-small);
    --focus: var(--gold);
}
.footer strong {
    display: block;
    color: var(--on-brand);
    font-size: var(--type-lead);
}
.footer nav {
    column-gap: var(--space-lg);
}
.footer a {
    display: flex;
    align-items: center;
    min-height: var(--touch);
    color: inherit;
}

@media (min-width: 760px) {
    h1 {
        font-size: var(--type-display);
    }
    h2 {
        font-size: var(--type-title);
    }
    .page {
        padding-top: var(--space-xl);
    }
    .section {
        margin-top: 56px;
    }
    .masthead .wrap {
        gap: var(--space-md);
        padding-block: var(--space-sm);
    }
    .logo {
        font-size: var(--type-lead);
    }
    .masthead nav {
        order: 0;
        gap: var(--space-lg);
        width: auto;
        font-size: var(--type-body);
    }
    .masthead .button {
        padding: 0 20px;
    }
}
