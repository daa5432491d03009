.hero {
    padding-block: var(--space-md);
    background: linear-gradient(150deg, var(--brand), var(--brand-deep));
    color: var(--on-brand);
    --focus: var(--on-brand);
}
.hero.tall {
    padding-block: var(--space-xl);
    border-bottom: 3px solid var(--gold);
}
.hero.tall .wrap {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-items: center;
    gap: 48px;
}
.hero h1 {
    font-size: 1.75rem;
}
.hero h1 span {
    display: block;
    color: color-mix(in srgb, var(--gold), white 35%);
}
.hero-art {
    display: none;
    width: 100%;
    height: auto;
}
.search-box {
    display: flex;
    gap: var(--space-xs);
    max-width: 720px;
    padding: 6px;
    border-radius: 22px;
    background: var(--surface);
    --focus: var(--brand-text);
}
.search-box input {
    flex: 1;
    width: 0;
    padding-inline: 12px;
    border: 0;
    border-radius: var(--radius-control);
    background: none;
    color: var(--text);
    outline-offset: -2px;
}
.search-box .button {
    padding-inline: 14px;
}
.chip {
    display: inline-flex;
    align-items: center;
    min-height: 44px;
    padding-inline: 14px;
    border: 1px solid rgb(255 255 255 / 30%);
    border-radius: var(--radius-chip);
    color: inherit;
    font-size: var(--type-small);
    text-decoration: none;
}
.chip:hover {
    border-color: var(--gold);
    background: rgb(255 255 255 / 10%);
}

.filters {
    border-bottom: 1px solid var(--border);
    background: var(--surface);
}
.filters summary {
    display: flex;
    min-height: var(--touch);
}
.filter-fields {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-items: end;
    gap: 12px;
    padding-bottom: var(--space-md);
}
.filter-fields .button {
    grid-column: 1 / -1;
}
.results-title {
    font-size: var(--type-title);
}

.listings {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
}
.listing {
    display: flex;
    gap: 12px;
    height: 100%;
    padding: 10px;
}
.listing > div {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: var(--space-xs);
    min-width: 0;
}
.listing .price {
    margin-top: auto;
}
.listing .muted {
    font-size: var(--type-caption);
}
.listing .secondary {
    font-size: var(--type-small);
}
.picture {
    flex: none;
    width: 32%;
    max-width: 132px;
    border-radius: var(--radius-control);
    background: var(--surface-muted);
    object-fit: cover;
}
.listing .picture {
    align-self: center;
    height: auto;
    aspect-ratio: 1;
}
.drawing {
    display: grid;
    place-items: center;
    color: var(--brand-text);
    --icon-size: 56px;
    background: radial-gradient(circle, var(--brand-tint) 0 38px, transparent 39px) var(--surface-muted);
}

.detail {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--space-md);
    align-items: start;
}
.detail .picture {
    width: 100%;
    max-width: none;
    aspect-ratio: 4 / 3;
    border-radius: var(--radius-card);
    object-fit: contain;
}
.detail .drawing {
    aspect-ratio: 2;
    background-image: radial-gradient(circle, var(--brand-tint) 0 28%, transparent 28.2%);
    --icon-size: min(28vw, 200px);
}
.detail figcaption {
    margin-top: var(--space-sm);
    text-align: center;
}
.detail h1 span {
    display: block;
    margin-top: var(--space-sm);
    color: var(--text-secondary);
    font-size: var(--type-lead);
    font-weight: 400;
}
.facts > div {
    display: flex;
    justify-content: space-between;
    gap: var(--space-md);
    padding-block: 10px;
    border-top: 1px solid var(--border);
}
.facts dt {
    flex: none;
    color: var(--text-muted);
}
.facts dd {
    font-weight: 700;
    text-align: end;
}

.steps {
    display: grid;
    gap: 12px;
}
.steps li {
    display: flex;
    gap: var(--space-md);
}
.invitation {
    padding: var(--space-lg);
    border-radius: var(--radius-card);
    background: var(--night);
    color: var(--on-brand);
    gap: var(--space-md);
    --focus: var(--gold);
}
.invitation p {
    color: var(--on-night-muted);
}
.prose section {
    display: grid;
    gap: var(--space-sm);
}
.prose h2 {
    font-size: var(--type-lead);
}
.prose li {
    margin-block: var(--space-xs);
}
.prose ul {
    padding-inline-start: 20px;
    color: var(--text-secondary);
}

@media (min-width: 560px) {
    .listings {
        grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
        gap: var(--space-md);
    }
    .listing {
        flex-direction: column;
    }
    .listing > div {
        padding: 0 6px 6px;
    }
    .listing .picture {
        width: 100%;
        max-width: none;
        aspect-ratio: 8 / 5;
    }
    .listing .drawing {
        background-image: radial-gradient(circle, var(--brand-tint) 0 62px, transparent 63px);
        --icon-size: 92px;
    }
    .search-box .button {
        padding-inline: var(--space-lg);
    }
}
@media (min-width: 900px) {
    .hero.tall {
        padding-block: 64px;
    }
    .hero.tall .wrap {
        grid-template-columns: minmax(0, 7fr) minmax(0, 5fr);
    }
    .hero h1 {
        font-size: 2.75rem;
    }
    .hero-art {
        display: block;
    }
    .detail {
        grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
        gap: var(--space-xl);
    }
    .detail .drawing {
        aspect-ratio: 4 / 3;
    }
    .steps {
        grid-template-columns: repeat(3, 1fr);
        gap: var(--space-md);
    }
    .steps li {
        padding: var(--space-lg);
    }
    .invitation {
        padding: var(--space-xl);
    }
    .filter-fields {
        grid-template-columns: repeat(3, minmax(0, 1fr)) auto auto;
        gap: var(--space-md);
    }
    .filter-fields .button {
        grid-column: auto;
    }
    /* A browser that cannot style a shut disclosure keeps the phone's toggle. */
    @supports selector(::details-content) {
        .filters summary {
            display: none;
        }
        .filters ::details-content {
            padding-top: var(--space-md);
            content-visibility: visible;
        }
    }
}
