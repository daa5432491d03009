import type { ComponentChildren, VNode } from 'preact';
import { directionOf } from '@contract/language';
import { productName } from '@contract/theme';
import { inLanguage, withQuery } from '../addresses';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';
import { Head, type HeadProps } from './head';

interface LayoutProps extends HeadProps {
    section?: 'parts' | 'requests' | 'chats' | 'account';
    children: ComponentChildren;
}

function Masthead({ path, section }: Pick<LayoutProps, 'path' | 'section'>): VNode {
    const { language, assets } = useVisit();
    const words = commonWords[language];
    const other = language === 'ar' ? 'en' : 'ar';
    const current = (name: LayoutProps['section']): true | undefined => name === section || undefined;
    return (
        <header class="masthead">
            <div class="wrap">
                <a class="logo" href={inLanguage('/', language)}>
                    <img src={assets.urlOf('logo.svg')} width={36} height={36} alt="" />
                    {productName[language]}
                </a>
                <nav aria-label={words.mainMenu}>
                    <a href={inLanguage('/parts', language)} aria-current={current('parts')}>
                        {words.parts}
                    </a>
                    <a href="/my/requests" aria-current={current('requests')}>
                        {words.requests}
                    </a>
                    <a href="/my/chats" aria-current={current('chats')}>
                        {words.chats}
                    </a>
                    <a class="button gold" href="/my/requests/new">
                        {words.ask}
                    </a>
                </nav>
                <a class="tool" href={withQuery(path, { lang: other })} lang={other} hreflang={other}>
                    {words.otherLanguage}
                </a>
                <a
                    class="tool"
                    href="/my/account"
                    data-icon="person"
                    aria-label={words.account}
                    aria-current={current('account')}
                />
            </div>
        </header>
    );
}

function Footer(): VNode {
    const { language } = useVisit();
    const words = commonWords[language];
    return (
        <footer class="footer">
            <div class="wrap row spread">
                <p>
                    <strong>{productName[language]}</strong>
                    {words.tagline}
                </p>
                <nav class="row" aria-label={words.aboutMenu}>
                    <a href="/app/">{words.forMerchants}</a>
                    <a href={inLanguage('/privacy', language)}>{words.privacy}</a>
                    <a href={inLanguage('/data-deletion', language)}>{words.deletion}</a>
                </nav>
            </div>
        </footer>
    );
}

export function Layout({ section, children, ...head }: LayoutProps): VNode {
    const { language } = useVisit();
    return (
        <html lang={language} dir={directionOf(language)}>
            <Head {...head} />
            <body>
                <a class="skip" href="#content">
                    {commonWords[language].skip}
                </a>
                <Masthead path={head.path} section={section} />
                <main id="content">{children}</main>
                <Footer />
            </body>
        </html>
    );
}

/** A signed-in page. Its script shows notices in the toast, and keeps the parts marked `data-live` up to date. */
export function CustomerLayout({ children, ...layout }: LayoutProps): VNode {
    return (
        <Layout {...layout} scripts={['forms', 'live']}>
            <div class="toast" id="toast" role="status" data-page={layout.path} data-user={useVisit().userId} />
            {children}
        </Layout>
    );
}
