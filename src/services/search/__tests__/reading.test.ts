import { partAskedFor, sectionOfPart } from '../search.service';
import { frontParts, modelsByBrand, otherParts, rearParts } from '../vocabulary';

test.each([
    ['مكنة', 'front'],
    ['Radiator', 'front'],
    ['فانوس خلفي شمال', 'rear'],
    ['Rear bumper', 'rear'],
    ['باب أمامي', 'front'],
    ['Door', 'either'],
    ['اكصدام أمامي وخلفي', 'either'],
    ['zzzzzz', 'either']
])('%s sits in the %s half', (partName, section) => {
    expect(sectionOfPart(partName)).toBe(section);
});

test.each([
    ['عايز مراية شمال كورولا ٢٠١٥', { brandId: 'toyota', model: 'كورولا', year: 2015, partName: 'مراية شمال' }],
    ['nissan x trail gearbox', { brandId: 'nissan', model: 'x trail', partName: 'gearbox' }],
    ['peugeot 2008 door', { brandId: 'peugeot', model: '2008', partName: 'door' }],
    ['astra 2008 door', { brandId: 'opel', model: 'astra', year: 2008, partName: 'door' }],
    ['فتيس', { partName: 'فتيس' }]
])('"%s" fills the request form', (text, fields) => {
    expect(partAskedFor(text)).toEqual(fields);
});

test('the vocabulary has at least 200 models and 200 parts with an Arabic name', () => {
    const inArabic = (names) => Object.values(names).filter((spellings) => /[\u0621-\u064a]/.test(spellings));
    expect(Object.values(modelsByBrand).flatMap(inArabic).length).toBeGreaterThanOrEqual(200);
    expect(inArabic({ ...frontParts, ...otherParts, ...rearParts }).length).toBeGreaterThanOrEqual(200);
});
