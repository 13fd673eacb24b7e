import { Readable } from 'node:stream';
import { LIST_HEADERS, formatPhone, rowOutcomeText, type Language } from '@voucher/core';
import type { ListRow, Page } from '@voucher/core/api';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../platform/context';
import type { StoredList } from './occasions';
import { readRows } from './rows';

const ROWS_A_READ = 2000;
const RESULT_HEADERS: Record<Language, string[]> = {
  ko: ['결과', '원본 행'],
  en: ['Result', 'Original row'],
};

/** Excel needs the byte order mark to read UTF-8, and the hyphens to keep a number's leading 0. */
async function* resultLines(
  context: Context,
  list: StoredList,
  language: Language,
): AsyncGenerator<string> {
  const options = {
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\r\n]/,
  } as const;
  yield stringify([[...LIST_HEADERS[language], ...RESULT_HEADERS[language]]], {
    ...options,
    bom: true,
  });

  for (let cursor: string | null = '0'; cursor !== null;) {
    const { items, nextCursor }: Page<ListRow> = await readRows(
      context,
      list,
      { cursor },
      ROWS_A_READ,
    );
    const lines = items.map((row) => [
      row.name,
      formatPhone(row.phone),
      // Half of a split amount would read as a valid one if this file were uploaded again.
      row.amount ?? (row.outcome === 'splitAmount' ? '' : row.typedAmount),
      row.message,
      rowOutcomeText(row, language),
      row.row,
    ]);
    yield stringify(lines, options);
    cursor = nextCursor;
  }
}

export function resultsFile(context: Context, list: StoredList, language: Language): Readable {
  return Readable.from(resultLines(context, list, language));
}
