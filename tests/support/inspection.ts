import { join } from 'node:path';
import { typeSize } from '@contract/theme';
import { accessibilityFaults } from './browser';

// A browser has no setting for the phone's text size. Icons and the tab bar do not follow it on a phone either.
const LARGE_TEXT = Object.values(typeSize)
    .map(
        (
            size
        ) => `html.large-text [style*="font-size: ${size}px"]:not([aria-hidden], [aria-hidden] *, [role=tablist] *) {
            font-size: ${size * 1.3}px !important; line-height: ${size * 1.95}px !important }`
    )
    .join('\n');

const LOOKS = [
    { name: '390-light', width: 390, height: 844, colorScheme: 'light', withAxe: true },
    { name: '320-light', width: 320, height: 640, colorScheme: 'light' },
    { name: '320-large', width: 320, height: 640, colorScheme: 'light', largeText: true },
    { name: '320-dark', width: 320, height: 640, colorScheme: 'dark' },
    { name: '390-dark', width: 390, height: 844, colorScheme: 'dark', withAxe: true }
];

/** Runs in the page. Text that is shortened on purpose ends in an ellipsis inside its own box, and passes. */
function layoutFaults() {
    const texts = [...document.querySelectorAll('#root [dir=auto], [aria-modal] [dir=auto]')].filter(
        (text) => text.checkVisibility() && text.innerText && !text.closest('[aria-hidden=true]')
    );
    return texts.flatMap((text) => {
        const { left, right } = text.getBoundingClientRect();
        const control = text.closest('button')?.getBoundingClientRect() ?? { left: 0, right: innerWidth };
        if (left < Math.max(0, control.left) - 1 || right > Math.min(innerWidth, control.right) + 1)
            return [`"${text.innerText}" sticks out`];
        return /\{\{|^(?:account|chat|common|feed|listings|offers)\.\w/.test(text.innerText)
            ? [`"${text.innerText}" is not translated`]
            : [];
    });
}

/** What is wrong with the app's screen in any look. With SCREENSHOTS set, each look is saved in that folder. */
export async function inspectScreen(page, name) {
    if (!(await page.evaluate(() => 'hasLargeTextRules' in window))) {
        await page.addStyleTag({ content: LARGE_TEXT });
        await page.evaluate(() => (window.hasLargeTextRules = true));
    }
    const faults = [];
    for (const { name: look, width, height, colorScheme, largeText = false, withAxe } of LOOKS) {
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme });
        await page.evaluate(async (isLarge) => {
            document.documentElement.classList.toggle('large-text', isLarge);
            // Lists measure their cards again over a few frames.
            for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
            const ending = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations < Infinity);
            await Promise.allSettled(ending.map(({ finished }) => finished));
        }, largeText);
        const found = [...(await page.evaluate(layoutFaults)), ...(withAxe ? await accessibilityFaults(page) : [])];
        faults.push(...found.map((fault) => `${name} ${look}: ${fault}`));
        if (process.env.SCREENSHOTS)
            await page.screenshot({ path: join(process.env.SCREENSHOTS, look, `${name}.png`) });
    }
    return faults;
}
