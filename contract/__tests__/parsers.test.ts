import fc from 'fast-check';
import { formatPrice, formatWarranty } from '../format';
import * as fields from '../input/fields';
import { isProblem } from '../problems';
import { characterCount, cleanLine, cleanParagraphs } from '../text';

/** The value, or the problem's key. */
function read(field, typed) {
    const { data, error } = fields[field].safeParse(typed);
    return error ? error.issues[0].message : data;
}

// Each row is an outcome, then ways of typing it. The rows are model-labelled.
const cases = {
    price: [
        [1250, '١٬٢٥٠', '١،٢٥٠', '۱۲۵۰', '1’250', '1.250,00', '1,250.00', '1250,00', '1250.', '١٢٥٠.٠٠', '01250'],
        [1250, '1250ج', '1250 ج.م.', '1250 جم', '1250 جنية', '١٢٥٠ جنيهاً مصرياً', '1250 جنيه مصرى فقط'],
        [1250, 'بـ 1250', 'ب١٢٥٠ج', 'السعر: 1250', 'L.E. 1,250', '1250le', 'E£1250', '1250 geneh', '1250 Pounds only'],
        [1250, 'ألف وربع', 'الف و250', '1.25k', '\u200f1\u00a0250\u200e'],
        [2500, 'ألفين ونص', '٢.٥ ألف', '2.5K', 'بألفين و 500 جنيه'],
        [3000, '3 آلاف', '٣الاف', '3 تلاف', '3 باكو', 'ب 3 باكو'],
        [1_250_000, '1.250.000', '1,250,000', '1250 الف'],
        ['price_ambiguous:1000', '1.000', '١٫٠٠٠', '10,00'],
        ['price_ambiguous:1250', '١٢٥.', '١٢٥. جنيه'],
        ['price_ambiguous:1200', '١٢.٠'],
        ['price_fraction', '1250.50', '1,250.5', '١٢٫٥', 12.5],
        ['price_currency', '$100', '100 دولار', '100 USD'],
        ['price_range', '−5', '0.00', '0k', '01012345678', '9'.repeat(400), '20000 الف', 1e308, -1.5],
        ['not_a_number', '1200-1300', '1200 او 1300', '12 50', '1,2500', '12,50,000', '1,25,0', '1e3', '0x10', '2×500'],
        ['not_a_number', '12ج50', '12O0', '1²', 'جنيه', 'ألف و2', '1.250k', '1.5 الف ونص', '٥..', 'حوالي 500'],
        ['price_required', ' ', '\u0000\u200f']
    ],
    warrantyDays: [
        [null, '', ' ', null],
        [0, '0', 'بدون', 'مفيش ضمان', 'لا يوجد', 'None'],
        [14, 'أسبوعين', 'ضمان اسبوعين', '2 weeks', '١٤يوم', 'تجربة 14 يوماً'],
        [30, 'شهر', 'شهر ضمان', '1 month'],
        [90, '3 شهور', '٣ أشهر'],
        [365, 'سنة', '1 year'],
        ['warranty_range', '-1', 'سنتين', '13 شهر'],
        ['warranty_days', 'ضمان', 'أيام', 'weeks', '7-14', '1.5', 'شهر ونص', '3 شهرين', '-']
    ],
    year: [
        [2015, 2015, 'موديل ٢٠١٥', '2015م', 'سنة 2015', 'م2015', 'Model 2015', '2015 model'],
        ['year_single', '2015/2016', '٢٠١٥-١٦', '2014 او 2015'],
        ['year_digits', '٢.١٥', '20155', '2,015', 'موديل']
    ],
    signInCode: [
        ['012345', '012-345', '0 1 2 3 4 5', 'كود الدخول ٠١٢٣٤٥. صالح 10 دقايق', 'Your code: 012345'],
        ['code_digits', '12345', '1234567', '123 456 7', '123456 or 654321', '']
    ],
    identifier: [
        ['+201012345678', '1012345678', '201012345678', '(+20) 101-234-5678', '+20 (0)10 1234 5678', '+2 01012345678'],
        ['+201012345678', '٢٠١٠١٢٣٤٥٦٧٨+', '002 010 1234 5678', '\u202a+20 10 12345678\u202c', 'tel:+201012345678'],
        ['+966501234567', '00966 50 123 4567'],
        ['shop12@example.com', 'Shop١٢ @example. com', 'mailto:shop12@example.com'],
        ['phone_long', '010123456789', '01012345678 / 01112345678'],
        ['phone_invalid', 'O1012345678', '01912345678'],
        ['email_invalid', 'shop@example', 'shop.example.com', 'my shop@example.com', 'a@example.com, b@example.com']
    ],
    phone: [
        ['+20235678901', '02 3567 8901', '+20 2 35678901'],
        ['phone_area_code', '35678901', '3567-8901']
    ],
    vin: [
        ['NZE121-3012345', 'nze121 – ٣٠١٢٣٤٥', 'NZE121ـ3012345', 'شاسيه: nze121_3012345'],
        ['JTDBR32E720123456', 'VIN jtd br32e 7201 23456', 'JTD-BR32E7-20123456'],
        ['مش عارف', ' مش  عارف '],
        ['too_long:17', 'JTDBR32E7201234567']
    ]
};

describe.each(Object.entries(cases))('%s', (field, rows) => {
    test.each(rows.map(([outcome, ...typings]) => [outcome, typings]))('gives %j', (outcome, typings) => {
        for (const typed of typings) expect([typed, read(field, typed)]).toEqual([typed, outcome]);
    });
});

const holds = (...property) => fc.assert(fc.property(...property), { seed: 4, numRuns: 2000 });
const pounds = fc.oneof(fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 1, max: 10_000_000 }));
const language = fc.constantFrom('ar', 'en');
const keyboards = fc.array(fc.constantFrom(0x30, 0x660, 0x6f0), { minLength: 1, maxLength: 3 });
const typedOn = (zeros, text) =>
    text.replace(/\d/g, (digit, place) => String.fromCharCode(zeros[place % zeros.length] + Number(digit)));
const scraps = [...'0159٠٥ .,٫-+@kجو\0\n\u200f\u200d\u0301😀', '\ud83d', '\ude00', 'الف', 'يوم', '9'.repeat(320)];
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...scraps) }));

test('a price reads the same in any digits, grouping and wording', () => {
    const mark = fc.constantFrom('', ',', ' ', '٬', '،', '\u202f');
    const wording = fc.constantFrom('#', '# جنيه', '#ج', 'EGP #', 'بـ# ج.م', '# L.E', '\u200f#\u200f', '#.00');
    holds(pounds, mark, wording, keyboards, (amount, mark, wording, zeros) => {
        const typed = typedOn(zeros, wording.replace('#', amount.toLocaleString('en').replaceAll(',', mark)));
        expect(read('price', typed)).toBe(amount);
    });
});

test('a price that is accepted keeps every digit typed, but for zero piastres', () => {
    holds(fc.string({ unit: fc.constantFrom(...'1125000 .,,-ج'), maxLength: 9 }), (typed) => {
        const price = read('price', typed);
        if (typeof price !== 'number') return;
        expect(Number(typed.replace(/[.,]00?(?!\d)/, '').replace(/\D/g, ''))).toBe(price);
    });
});

test('what the app shows can be typed back', () => {
    holds(pounds, fc.integer({ min: 0, max: 365 }), language, (amount, days, language) => {
        expect(read('price', formatPrice(amount, language))).toBe(amount);
        expect(read('warrantyDays', formatWarranty(days, language))).toBe(days);
    });
});

test('a mobile number is one account however it is written', () => {
    const national = fc.stringMatching(/^1[0125]\d{8}$/);
    const start = fc.constantFrom('0', '', '+20', '0020', '+20 0', '20', '(+20) ');
    holds(national, start, fc.constantFrom('', ' ', '-'), keyboards, (number, start, mark, zeros) => {
        const typed = start + [number.slice(0, 2), number.slice(2, 6), number.slice(6)].join(mark);
        expect(read('identifier', typedOn(zeros, typed))).toBe(`+20${number}`);
    });
});

test.each([...Object.keys(cases), 'city', 'wholeNumber'])('%s gives a settled value or a known problem', (field) => {
    holds(fc.oneof(anyText, fc.double(), fc.jsonValue()), (typed) => {
        const { data, error } = fields[field].safeParse(typed);
        if (error) expect(isProblem(error.issues[0].message)).toBe(true);
        else expect(fields[field].parse(data)).toEqual(data);
    });
});

test('cleaned text can be stored, and cleaning it again changes nothing', () => {
    holds(anyText, fc.constantFrom(cleanLine, cleanParagraphs), (typed, clean) => {
        const text = clean(typed);
        expect(text.isWellFormed() && !text.includes('\0')).toBe(true);
        expect(clean(text)).toBe(text);
    });
});

test('line breaks of any system stay breaks, and a joined emoji stays whole', () => {
    expect(cleanParagraphs('a\r\nb\rc\u2028d')).toBe('a\nb\nc\nd');
    expect(characterCount(cleanLine('👨‍🔧'))).toBe(3);
});
