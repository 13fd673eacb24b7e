import fc from 'fast-check';
import { expect, test } from 'vitest';
import { merchantCodeFor } from './merchant-code';
import { encodeStoreQr, readStoreQr } from './store-qr';

const merchantCode = merchantCodeFor(1_234_567);
const qr = encodeStoreQr({ merchantCode, name: '중앙떡집' });

// Its checksum is right, so reading it as foreign and not as damaged also checks ours.
const OTHER_SCHEME =
  '00020101021126350019com.example.voucher0108M00000015204549953034105802KR5913JUNGANG TTEOK6005SEOUL64200002ko0104중앙떡집0202서울63041E9E';

test('a QR names the won and the shop in Hangul, and reading it gives only the code', () => {
  expect(qr).toContain('5303410');
  expect(qr).toContain('64140002ko0104중앙떡집');
  expect(readStoreQr(`${qr}\n`)).toEqual({ merchantCode });
});

test('the code is read back whatever the shop is called', () => {
  const names = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60 }),
    fc.stringMatching(/^[가-힣ㄱ-ㅣ0-9 ]{1,40}$/),
  );
  fc.assert(
    fc.property(fc.nat(9_999_999).map(merchantCodeFor), names, (code, name) => {
      expect(readStoreQr(encodeStoreQr({ merchantCode: code, name }))).toEqual({
        merchantCode: code,
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['https://example.com/menu', 'WIFI:S:market;;', '', merchantCode, OTHER_SCHEME])(
  '%j is a foreign QR',
  (text) => expect(readStoreQr(text)).toEqual({ problem: 'foreign' }),
);

test('a QR with any character changed, or cut short anywhere, is damaged', () => {
  for (let at = '000201'.length; at < qr.length; at++) {
    expect(readStoreQr(`${qr.slice(0, at)}#${qr.slice(at + 1)}`)).toEqual({ problem: 'damaged' });
    expect(readStoreQr(qr.slice(0, at))).toEqual({ problem: 'damaged' });
  }
});
