import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fields from '../input/fields';

// The rows are model-labelled.
const [, ...rows] = readFileSync(join(__dirname, 'typed-input.tsv'), 'utf8')
    .trimEnd()
    .split('\n')
    .map((row) => row.split('\t'));
const schemas = { ...fields, code: fields.signInCode };
const problemOfReason = {
    'whole pounds only': 'price_fraction',
    'could be 1 or 1250': 'price_ambiguous:1250',
    'could be 12.5 or 1250': 'price_ambiguous:1250',
    'four digits': 'year_digits',
    'too short': 'phone_short',
    'a landline gets no SMS': 'phone_landline'
};

test.each(rows)('%s typed as "%s" is %s', (field, typed, expected) => {
    const { data, error } = schemas[field].safeParse(typed);
    const [verdict, reason] = expected.split(': ');
    if (verdict === 'refused') expect(error.issues[0].message).toEqual(problemOfReason[reason] ?? expect.any(String));
    else expect(String(data)).toBe(expected);
});
