import { readFileSync } from 'node:fs';
import { en } from './en';
import { id } from './id';

// Indonesian has no singular form, so plural suffixes are not compared.
function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(one|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
}

function readSchemaEnum(name) {
  const [declaration] = readFileSync('src/api/schema.d.ts', 'utf8').match(
    new RegExp(` ${name}: ".*`),
  );
  return declaration.match(/(?<=")\w+(?=")/g);
}

test('both languages have the same keys', () => {
  expect(new Set(listKeys(id))).toEqual(new Set(listKeys(en)));
});

test.each([
  ['ErrorCode', en.errors.codes],
  ['FieldErrorCode', en.errors.fields],
  ['State', en.domain.states],
  ['Reason', en.domain.reasons],
])('every %s of the API has a translation', (name, translations) => {
  expect(Object.keys(translations)).toEqual(
    expect.arrayContaining(readSchemaEnum(name)),
  );
});
