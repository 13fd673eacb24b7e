import { expect, test } from 'vitest';
import { checkAccountLimit, maskAccountNumber, readAccountNumber } from './bank-accounts';
import { BANKS, bankName, searchBanks } from './banks';

test.each([
  ['110-234-567890', '110234567890'],
  [' 110 234 567890\n', '110234567890'],
  ['１１０－２３４－５６７８９０', '110234567890'],
  ['\u202a0012345\u202c', '0012345'],
  ['1234567890123456', '1234567890123456'],
  ['123456', null],
  ['12345678901234567', null],
  ['110-234-56789O', null],
  ['', null],
])('the account number %j reads as %j', (typed, digits) => {
  expect(readAccountNumber(typed)).toBe(digits);
});

test('a mask shows the last four digits, and not the length', () => {
  expect(['1234567', '1234567890124567'].map(maskAccountNumber)).toEqual(['****4567', '****4567']);
});

test('the tenth account fits and the eleventh does not', () => {
  expect(checkAccountLimit(9)).toBeNull();
  expect(checkAccountLimit(10)).toEqual({ code: 'ACCOUNT_LIMIT', details: { limit: 10 } });
});

test.each([
  ['국민', ['004']],
  ['국미', ['004']],
  ['ㄱㅁ', ['004']],
  ['국민 은행'.normalize('NFD'), ['004']],
  ['kakao bank', ['090']],
  ['농협', ['011', '012']],
  ['대구', ['031']],
  ['088', ['088']],
  ['없는은행', []],
])('searching banks for %j finds %j', (typed, codes) => {
  expect(searchBanks(typed).map((bank) => bank.code)).toEqual(codes);
});

test('an empty search lists every bank once', () => {
  expect(new Set(searchBanks(' ').map((bank) => bank.code)).size).toBe(BANKS.length);
});

test('a bank that this release does not know is named by its code', () => {
  expect([bankName('088', 'ko'), bankName('999', 'ko')]).toEqual(['신한은행', '999']);
});
