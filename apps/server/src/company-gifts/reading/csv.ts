import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import DecoderStream from 'autodetect-decoder-stream';
import { CsvError, parse } from 'csv-parse';
import { Refused } from '../../platform/refusals';
import { HEADER_SEARCH_ROWS, addRow, type Sheet } from './sheet';

export const DELIMITERS = [',', '\t', ';', '|'];

const SLICE_BYTES = 16 * 1024;
const MAX_ROW_CHARACTERS = 64 * 1024;
const EXCEL_LAST_ROW = 1_048_576;

async function* slicesOf(file: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < file.length; start += SLICE_BYTES) {
    yield file.subarray(start, start + SLICE_BYTES);
    await letOthersRun();
  }
}

/** With `topOnly`, reads just the rows where the header may be, and passes over what is malformed. */
export async function readCsv(file: Buffer, delimiter: string, topOnly = false): Promise<Sheet> {
  const sheet: Sheet = { name: '', rows: [] };
  let number = 0;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_ROW_CHARACTERS,
    skip_records_with_error: topOnly,
    on_record: (cells: string[]) => {
      if (++number > EXCEL_LAST_ROW) throw new Refused('LIST_TOO_LONG');
      if (!topOnly || sheet.rows.length < HEADER_SEARCH_ROWS) addRow(sheet, { number, cells });
      return null;
    },
  });

  try {
    await pipeline(
      Readable.from(slicesOf(topOnly ? file.subarray(0, SLICE_BYTES) : file)),
      new DecoderStream({
        defaultEncoding: 'cp949',
        minConfidence: 0.99,
        consumeSize: SLICE_BYTES,
      }),
      parser.resume(),
    );
  } catch (error) {
    throw error instanceof CsvError ? new Refused('LIST_OPEN_QUOTE', { row: number + 1 }) : error;
  }
  return sheet;
}
