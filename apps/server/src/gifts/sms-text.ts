import { formatWon, koreanDay } from '@voucher/core';
import type { GiftRow } from './tables';

const MAX_NAME_LETTERS = 20;
const MAX_NAME_DIGITS = 3;

/** Anyone can sign up as "bit.ly/x", and the scheme's own SMS must not carry a link or a number to call. */
function harmless(name: string): string {
  const hasNumber = (name.match(/\p{N}/gu) ?? []).length > MAX_NAME_DIGITS;
  const words = name.replace(hasNumber ? /[^\p{L}\p{M}()]+/gu : /[^\p{L}\p{M}\p{N}()]+/gu, ' ');
  return [...words.trim()].slice(0, MAX_NAME_LETTERS).join('');
}

/** The reader's language is unknown. The gift's message and the recipient's name stay out of it. */
export function giftSmsText(
  gift: Pick<GiftRow, 'senderId' | 'senderName' | 'amount' | 'expiresAt'>,
): string {
  const name = harmless(gift.senderName);
  const from = name ? `${name}${gift.senderId ? '님이' : '에서'} ` : '';
  const day = koreanDay(gift.expiresAt);
  return [
    `[시장상품권] ${from}상품권 ${formatWon(gift.amount, 'ko')}을 선물했어요. ${day}까지 시장상품권 앱에 이 번호와 실명으로 가입하면 받을 수 있어요.`,
    `You have a ${formatWon(gift.amount, 'en')} voucher gift. Sign up with this number and your legal name by ${day}.`,
  ].join('\n');
}
