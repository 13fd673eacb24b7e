import { MAX_LIST_ROWS } from '@voucher/core';
import { refuse } from '../../platform/refused';

/** A row that holds something, numbered as the spreadsheet numbers it. */
export interface SheetRow {
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** How many rows of titles and notes may stand above the header. */
export const HEADER_SEARCH_ROWS = 50;

/** Adds a row unless it is empty. Stops the reading as soon as the list is plainly too long. */
export function addRow(sheet: Sheet, row: SheetRow): void {
  if (row.cells.every((cell) => cell.trim() === '')) return;
  if (sheet.rows.push(row) > MAX_LIST_ROWS + 2 * HEADER_SEARCH_ROWS) refuse('LIST_TOO_LONG');
}
