import type { ComponentChildren, VNode } from 'preact';
import { languages } from '@contract/language';
import { palettes, productName } from '@contract/theme';
import { inLanguage } from '../addresses';
import { useVisit } from '../visit';
import { commonWords } from '../words/common';

export interface HeadProps {
    title: string;
    /** The page's address without its language. */
    path: string;
    description?: string;
    /** Without it, search engines are asked to leave the page out. */
    indexed?: boolean;
    image?: string | null;
    ogType?: 'product';
    scripts?: ('forms' | 'live')[];
    metadata?: ComponentChildren;
}

export function Head({ title, path, description, indexed, image, ogType, scripts, metadata }: HeadProps): VNode {
    const { language, origin, assets } = useVisit();
    const summary = description ?? commonWords[language].tagline;
    const canonical = origin + inLanguage(path, language);
    return (
        <head>
            <meta charset="utf-8" />
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <title>{`${title} | ${productName[language]}`}</title>
            <meta name="description" content={summary} />
            <meta name="theme-color" content={palettes.light.brand} />
            <link rel="icon" href={assets.urlOf('logo.svg')} />
            <link rel="stylesheet" href={assets.urlOf('site.css')} />
            {indexed ? (
                <>
                    <link rel="canonical" href={canonical} />
                    {languages.map((other) => (
                        <link rel="alternate" hreflang={other} href={origin + inLanguage(path, other)} />
                    ))}
                    <link rel="alternate" hreflang="x-default" href={origin + path} />
                </>
            ) : (
                <meta name="robots" content="noindex" />
            )}
            <meta property="og:type" content={ogType ?? 'website'} />
            <meta property="og:site_name" content={productName[language]} />
            <meta property="og:locale" content={language === 'ar' ? 'ar_EG' : 'en_GB'} />
            <meta property="og:url" content={canonical} />
            <meta property="og:title" content={title} />
            <meta property="og:description" content={summary} />
            <meta property="og:image" content={origin + (image ?? assets.urlOf('share.png'))} />
            {metadata}
            {scripts?.map((name) => (
                <script type="module" src={assets.urlOf(`${name}.js`)} />
            ))}
        </head>
    );
}
