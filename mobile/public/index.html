<!doctype html>
<html lang="ar">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* A covered screen keeps its layout, or its lists would measure themselves as empty and lose their place. */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
        </style>
    </head>
    <body>
        <noscript>التطبيق محتاج JavaScript. This app needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
