import fc from 'fast-check';
import { expect, test } from 'vitest';
import { characterCount, plainText, typedDigits } from './text';

test.each([
  '1234-5678',
  ' 1234 5678 ',
  '1234.5678',
  '１２３４－５６７８',
  '\u202A1234\u20135678\u202C',
])('%j holds the digits 12345678', (typed) => expect(typedDigits(typed)).toBe('12345678'));

test.each(['', ' - ', '1234a678', '1,234', '+1234'])('%j is not a number', (typed) =>
  expect(typedDigits(typed)).toBeNull(),
);

test.each([
  ['고마워요', 4],
  ['고마워요'.normalize('NFD'), 4],
  ['👨‍👩‍👧‍👦', 1],
  ['🇰🇷!', 2],
  ['', 0],
])('%j counts as %i characters', (text, count) => expect(characterCount(text)).toBe(count));

test('an invisible mark changes nothing, even inside a decomposed syllable', () => {
  const decomposed = '홍길동'.normalize('NFD');
  const marks = fc.constantFrom('\u200B', '\u200E', '\u3164', '\uFFA0', '\uFEFF', '\u00AD');
  fc.assert(
    fc.property(fc.nat(decomposed.length), marks, (at, mark) => {
      expect(plainText(decomposed.slice(0, at) + mark + decomposed.slice(at))).toBe('홍길동');
    }),
    { seed: 1 },
  );
});
