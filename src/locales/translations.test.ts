import * as en from './en';
import * as es from './es';

/** Maps each key path to the sorted interpolation names in its text. */
function listPlaceholders(node: object, prefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/\{\{\w+/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in English and Spanish', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
