import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect } from 'node:tls';
import { chromium } from 'playwright-core';
import { findProgram } from './programs';

/** Trusting the server's own key, and no other, leaves Chromium's cache and service workers on. */
async function keyFingerprint(server) {
    const socket = connect({ host: '127.0.0.1', port: Number(new URL(server.url).port), ca: server.ca });
    await once(socket, 'secureConnect');
    const { publicKey } = new X509Certificate(socket.getPeerCertificate().raw);
    socket.destroy();
    return createHash('sha256')
        .update(publicKey.export({ type: 'spki', format: 'der' }))
        .digest('base64');
}

/** Chromium for one server; it closes when the server stops. */
export async function launchBrowser(server) {
    const browser = await chromium.launch({
        executablePath: findProgram('chromium'),
        args: [
            '--disable-gpu',
            '--disable-quic',
            `--ignore-certificate-errors-spki-list=${await keyFingerprint(server)}`
        ]
    });
    server.beforeStop(() => browser.close());
    return {
        /** A phone-sized page with its own cookies and storage. Options are Playwright's for a context. */
        newPhone: async ({ language = 'en', ...options } = {}) => {
            const context = await browser.newContext({
                baseURL: server.url,
                viewport: { width: 390, height: 844 },
                locale: language === 'ar' ? 'ar-EG' : 'en-US',
                timezoneId: 'Africa/Cairo',
                ...options
            });
            context.setDefaultTimeout(30_000);
            return context.newPage();
        }
    };
}

/** WCAG 2.2 AA faults on the page as it stands. */
export async function accessibilityFaults(page) {
    await page.evaluate(readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8'));
    const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
    const { violations } = await page.evaluate((tags) => window.axe.run({ runOnly: tags }), runOnly);
    return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`);
}
