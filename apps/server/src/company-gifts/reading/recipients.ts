import {
  isValidGiftMessage,
  isValidName,
  namesMatch,
  plainText,
  readAmount,
  readPhone,
  tidyName,
  type RowProblem,
} from '@voucher/core';
import { isHeader, type Header } from './header';
import type { SheetRow } from './sheet';

export interface Recipient {
  row: number;
  name: string;
  /** As typed, if it could not be read. */
  phone: string;
  amount: number | null;
  typedAmount: string;
  message: string;
  problem: RowProblem | null;
  otherRow: number | null;
}

/** Longer than any valid name, number, amount or message. */
const MAX_CELL_LENGTH = 2000;
const TOTAL = /^(?:합\s*계|총\s*계|소\s*계|총\s*합계?|총\s*액|계|(?:grand |sub)?total|sum):?$/i;

/** Undoes the two ways in which exports keep a cell from being read as a number or a formula. */
function cellText(cell = ''): string {
  return cell
    .slice(0, MAX_CELL_LENGTH)
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[-=+@\d])/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[\0\p{Surrogate}]/gu, '\uFFFD');
}

function readNumber(typed: string): { phone?: string; problem?: RowProblem } {
  if (typed === '') return { problem: 'noPhone' };
  if (/^[\d.]+e\+\d+$/i.test(typed)) return { problem: 'roundedPhone' };
  // A column formatted as a number gains separators or decimals, as well as losing its leading 0.
  return readPhone(typed.replace(/^([\d,]{9,})\.0+$/, '$1').replace(/,(?=\d{3}(?:,|$))/g, ''));
}

/** Whether two neighbouring cells are the halves of an unquoted 50,000. */
function isSplitAmount(cell: string, nextCell: string): boolean {
  return /^\D*\d{1,3}$/.test(cell.trim()) && /^\d{3}\s*원?$/.test(nextCell.trim());
}

function nameProblem(name: string): RowProblem | undefined {
  if (name === '') return 'noName';
  // Saving in an encoding that lacks a letter leaves a question mark in its place.
  if (/[\uFFFD?]/.test(name)) return 'garbled';
  // A few names have CP949 bytes that are valid UTF-8 too: 탁철 then reads as Źö.
  if (/^[\u0080-\u023F]+$/.test(name)) return 'garbled';
  return isValidName(name) && /\p{L}/u.test(name) ? undefined : 'badName';
}

function messageProblem(message: string): RowProblem | undefined {
  if (message.includes('\uFFFD')) return 'garbled';
  return isValidGiftMessage(message) ? undefined : 'longMessage';
}

/** Null for a row that is about nobody: a running number alone, a total, or the header again. */
export function readRecipient(row: SheetRow, header: Header): Recipient | null {
  const { cells } = row;
  const { at } = header;
  const name = tidyName(cellText(cells[at.name]));
  const typedPhone = plainText(cellText(cells[at.phone])).trim();
  const typedAmount = cellText(cells[at.amount]);
  const message = cellText(cells[at.message]).normalize('NFC');

  if (!/\d/.test(typedPhone)) {
    const isEmpty = name + typedPhone + typedAmount === '';
    if (isEmpty || isHeader(row) || cells.some((cell) => TOTAL.test(cell.trim()))) return null;
  }

  const number = readNumber(typedPhone);
  const figure = isSplitAmount(typedAmount, cellText(cells[at.amount + 1]))
    ? { amount: null, problem: 'splitAmount' as const }
    : readAmount(typedAmount);
  const hasExtraCells = cells.slice(header.cells.length).some((cell) => cell.trim() !== '');
  const problem =
    nameProblem(name) ??
    number.problem ??
    figure.problem ??
    (hasExtraCells ? 'extraCells' : messageProblem(message));

  return {
    row: row.number,
    name,
    phone: number.phone ?? typedPhone,
    amount: figure.amount ?? null,
    typedAmount,
    message,
    problem: problem ?? null,
    otherRow: null,
  };
}

/**
 * A number gets one gift. Of rows that agree, the first is sent. Of rows that disagree none is,
 * since the order of the rows must not decide who gets what.
 */
export function markSharedNumbers(recipients: Recipient[]): void {
  const byPhone = new Map<string, [first: Recipient, ...others: Recipient[]]>();
  for (const recipient of recipients) {
    if (recipient.problem) continue;
    const sharing = byPhone.get(recipient.phone);
    if (sharing) sharing.push(recipient);
    else byPhone.set(recipient.phone, [recipient]);
  }

  for (const [first, ...others] of byPhone.values()) {
    const differing = others.find(
      ({ name, amount }) => amount !== first.amount || !namesMatch(name, first.name),
    );
    for (const other of others) {
      other.problem = differing ? 'conflicting' : 'repeated';
      other.otherRow = first.row;
    }
    if (differing) {
      first.problem = 'conflicting';
      first.otherRow = differing.row;
    }
  }
}
