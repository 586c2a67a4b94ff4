import fc from 'fast-check';
import {LANGUAGES} from '../../../models/settings';
import {editableNumber, parseTypedNumber} from '../../../utils/typedNumber';

test.each([
  ['12.5', 'de', 12.5],
  ['12,5', 'en', 12.5],
  [' −3,25 ', 'fr', -3.25],
  ['+ 7', 'en', 7],
  ['.5', 'en', 0.5],
  ['5.', 'en', 5],
  ['-0', 'en', 0],
  ['0,125', 'en', 0.125],
  ['1234,567', 'en', 1234.567],
  ['1.875', 'en', 1.875],
  ['1,875', 'de', 1.875],
  ['1,234.5', 'de', 1234.5],
  ['1.234,5', 'en', 1234.5],
  ['1\u202f234', 'fr', 1234],
  ['1’234.5', 'de-CH', 1234.5],
  ['1,23,456', 'hi', 123456],
  ['١٢٫٥', 'ar', 12.5],
  ['－１２．５', 'ja', -12.5],
])('%j in %s is %d', (text, language, value) => {
  expect(parseTypedNumber(text, language)).toEqual({value});
});

test.each([
  ['1,234', 'en', 'ambiguous'],
  ['2.962', 'de', 'ambiguous'],
  ...[
    '-',
    '.',
    '1e3',
    '0x10',
    '12 ft',
    '1.2.3',
    '1 2',
    '5-',
    '9'.repeat(400),
  ].map(text => [text, 'en', 'notANumber']),
  [' ', 'en', undefined],
])('%#: gives no number', (text, language, problem) => {
  expect(parseTypedNumber(text, language)).toEqual({value: null, problem});
});

test('a number put in a field reads back in every language', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -1e8, max: 1e8}),
      fc.constantFrom(...LANGUAGES),
      (thousandths, language) => {
        const text = editableNumber(thousandths / 1000, 3, language);
        expect(parseTypedNumber(text, language).value).toBe(thousandths / 1000);
      },
    ),
  );
});
