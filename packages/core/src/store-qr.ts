import { romanize } from 'es-hangul';
import { readMerchantCode } from './merchant-code';

/** The store QR, in the EMVCo merchant-presented format: two-digit tag, two-digit length, value. */

const SCHEME_ID = 'kr.marketvoucher';
const CRC_PREFIX = '6304';
const MAX_NAME_LENGTH = 25;

export type StoreQrReading =
  | { merchantCode: string; problem?: undefined }
  | { merchantCode?: undefined; problem: 'foreign' | 'damaged' };

function field(tag: string, value: string): string {
  return tag + String([...value].length).padStart(2, '0') + value;
}

function readFields(text: string): Map<string, string> {
  const characters = [...text];
  const fields = new Map<string, string>();
  while (characters.length >= 4) {
    const tag = characters.splice(0, 2).join('');
    const length = Number(characters.splice(0, 2).join(''));
    fields.set(tag, characters.splice(0, length).join(''));
  }
  return fields;
}

/** CRC-16/CCITT-FALSE over the UTF-8 bytes. */
function crc(text: string): string {
  let value = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    value ^= byte << 8;
    for (let bit = 0; bit < 8; bit++)
      value = ((value << 1) ^ (value & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return value.toString(16).toUpperCase().padStart(4, '0');
}

function clipped(name: string): string {
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}

export function encodeStoreQr({
  merchantCode,
  name,
}: {
  merchantCode: string;
  name: string;
}): string {
  const latinName = romanize(name)
    .replace(/[^ -~]/g, '')
    .trim()
    .toUpperCase();
  const body = [
    field('00', '01'),
    field('01', '11'),
    field('26', field('00', SCHEME_ID) + field('01', merchantCode)),
    field('52', '5499'),
    field('53', '410'),
    field('58', 'KR'),
    field('59', clipped(latinName || merchantCode)),
    field('60', 'KOREA'),
    field('64', field('00', 'ko') + field('01', clipped(name))),
    CRC_PREFIX,
  ].join('');
  return body + crc(body);
}

/** Gives only the code: anyone can print a name, so the name to show comes from the server. */
export function readStoreQr(scanned: string): StoreQrReading {
  const text = scanned.trim();
  if (!text.startsWith('000201')) return { problem: 'foreign' };
  const body = text.slice(0, -4);
  if (!body.endsWith(CRC_PREFIX) || crc(body) !== text.slice(-4).toUpperCase())
    return { problem: 'damaged' };

  const account = readFields(readFields(text).get('26') ?? '');
  if (account.get('00') !== SCHEME_ID) return { problem: 'foreign' };
  const merchantCode = readMerchantCode(account.get('01') ?? '');
  return merchantCode ? { merchantCode } : { problem: 'damaged' };
}
