import { DAY } from '@contract/durations';
import { i18n, resources } from '../i18n';
import { noteServerDate, serverNow } from '../utils/clock';
import { newId } from '../utils/new-id';
import { maskPhone } from '../utils/phone-mask';
import { formatAge } from '../utils/time';

const flatten = (words, prefix = '') =>
    Object.entries(words).flatMap(([key, value]) =>
        typeof value === 'string' ? [prefix + key] : flatten(value, `${prefix}${key}.`)
    );

test('Arabic has every English text, with all six plural forms', () => {
    const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
    const wanted = flatten(resources.en.translation).flatMap((key) => {
        const [, counted] = /^(.*)_(?:zero|one|other)$/.exec(key) ?? [];
        return counted ? forms.map((form) => `${counted}_${form}`) : [key];
    });
    expect(new Set(flatten(resources.ar.translation))).toEqual(new Set(wanted));
});

test('ages take the right Arabic plural without Intl', async () => {
    await i18n.changeLanguage('ar');
    expect([1, 2, 3, 11].map((days) => formatAge(0, days * DAY))).toEqual([
        'من يوم',
        'من يومين',
        'من 3 أيام',
        'من 11 يوم'
    ]);
});

test("ages count from the server's clock when the phone's is wrong", () => {
    const serverTime = Date.now() + 30 * DAY;
    noteServerDate(new Date(serverTime).toUTCString());
    expect((serverNow() - serverTime) / DAY).toBeCloseTo(0);
});

test('ids are made without a global crypto', () => {
    expect(globalThis.crypto).toBeUndefined();
    expect(new Set([newId(), newId()]).size).toBe(2);
});

test.each([
    ['٠١٠١٢٣٤٥٦٧٨', '010 1234 5678'],
    ['+201012345678', '010 1234 5678'],
    ['0020 101 234 5678', '010 1234 5678'],
    ['01٢2', '012 2'],
    ['010 1234 56789', '010 1234 56789'],
    ['+971501234567', '+971501234567'],
    ['0223456789', '0223456789']
])('the phone mask shows %s as %s, and never drops a digit', (typed, masked) => {
    expect(maskPhone(typed)).toBe(masked);
});
