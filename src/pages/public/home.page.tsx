import type { VNode } from 'preact';
import { nameIn } from '@contract/language';
import type { PublicListing } from '@contract/records/listing';
import { askAddress, inLanguage } from '../addresses';
import type { Icon } from '../assets/icons';
import { Layout } from '../components/layout';
import { activeBrands } from '../components/options';
import { useVisit } from '../visit';
import { shopWords } from '../words/shop';
import { Invitation } from './invitation';
import { ListingCards } from './listing-cards';
import { SearchBox } from './search-form';

const BRAND_CHIPS = 6;

function Hero(): VNode {
    const visit = useVisit();
    const { language, assets } = visit;
    const words = shopWords[language];
    return (
        <div class="hero tall">
            <div class="wrap">
                <div class="stack">
                    <h1>
                        {words.headline} <span>{words.headlineEnd}</span>
                    </h1>
                    <p>{words.pitch}</p>
                    <form action="/parts" role="search">
                        <SearchBox />
                    </form>
                    <nav class="row" aria-label={words.brands}>
                        {activeBrands(visit)
                            .slice(0, BRAND_CHIPS)
                            .map((brand) => (
                                <a class="chip" href={inLanguage(`/parts?brandId=${brand.id}`, language)}>
                                    {nameIn(language, brand)}
                                </a>
                            ))}
                    </nav>
                </div>
                <img class="hero-art" src={assets.urlOf('hero.svg')} width={520} height={320} alt="" loading="lazy" />
            </div>
        </div>
    );
}

function Step({ icon, title, hint }: { icon: Icon; title: string; hint: string }): VNode {
    return (
        <li class="card">
            <span class="disc" data-icon={icon} />
            <div>
                <h3>{title}</h3>
                <p class="secondary">{hint}</p>
            </div>
        </li>
    );
}

export function HomePage({ latest }: { latest: PublicListing[] }): VNode {
    const { language } = useVisit();
    const words = shopWords[language];
    return (
        <Layout title={words.homeTitle} description={words.pitch} path="/" indexed>
            <Hero />
            <div class="wrap">
                {latest.length > 0 && (
                    <section class="page stack">
                        <div class="row spread">
                            <h2>{words.latest}</h2>
                            <a class="text-link" href={inLanguage('/parts', language)}>
                                {words.allParts}
                            </a>
                        </div>
                        <ListingCards listings={latest} />
                    </section>
                )}
                <Invitation href={askAddress({})} />
                <section class="section stack">
                    <h2>{words.howItWorks}</h2>
                    <ol class="steps">
                        <Step icon="request" title={words.stepAsk} hint={words.stepAskHint} />
                        <Step icon="tag" title={words.stepCompare} hint={words.stepCompareHint} />
                        <Step icon="shield" title={words.stepAgree} hint={words.stepAgreeHint} />
                    </ol>
                </section>
            </div>
        </Layout>
    );
}
