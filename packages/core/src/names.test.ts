import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_NAME_LENGTH, isValidName, namesMatch, tidyName } from './names';

test.each([
  ['홍길동', '홍길동'.normalize('NFD')],
  ['홍길동', ' 홍 길동 '],
  ['홍길동', '홍길동\u3164'],
  ['홍길동', '홍\u3000길\u200B동'],
  ['Kim Min', 'ＫＩＭ ＭＩＮ'],
  ['José', 'JOSE\u0301'],
])('%j and %j are one name', (one, other) => expect(namesMatch(one, other)).toBe(true));

test.each([
  ['홍길동', '홍길순'],
  ['홍길동', '홍길'],
  ['José', 'Jose'],
])('%j and %j are different names', (one, other) => expect(namesMatch(one, other)).toBe(false));

test('a name is stored composed, with single spaces and its own case', () => {
  expect(tidyName(` ${'홍'.normalize('NFD')} \t Gil\u200E `)).toBe('홍 Gil');
});

test('a name must be visible and no longer than the limit', () => {
  expect(['', '  ', '\u3164', '가'.repeat(MAX_NAME_LENGTH + 1)].filter(isValidName)).toEqual([]);
  expect(isValidName('가'.repeat(MAX_NAME_LENGTH).normalize('NFD'))).toBe(true);
});

test('the stored form of any name still matches what was typed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (typed) => namesMatch(tidyName(typed), typed)),
    { seed: 1 },
  );
});
