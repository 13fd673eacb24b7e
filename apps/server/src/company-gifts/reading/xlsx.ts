import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '@voucher/core';
import { unzipSync } from 'fflate';
import { refuse } from '../../platform/refused';
import { addRow, type Sheet, type SheetRow } from './sheet';

const READER = fileURLToPath(new URL('./xlsx-process.js', import.meta.url));
const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;
const MAX_HEAP_MB = 512;
const MAX_CELLS = 5_000_000;

/** From the archive's directory, without unpacking anything. */
function unpackedBytes(file: Buffer): number {
  let total = 0;
  try {
    unzipSync(file, {
      filter: ({ originalSize }) => {
        total += originalSize;
        return false;
      },
    });
  } catch {
    refuse('LIST_UNREADABLE');
  }
  return total;
}

/**
 * A small file can stand for billions of cells, as when one stray cell is in the far corner. So a
 * process of its own reads it, with limited memory and time, while this one goes on with payments.
 */
export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  if (unpackedBytes(file) > MAX_UNPACKED_BYTES) refuse('LIST_TOO_LARGE');

  const reader = spawn(process.execPath, [`--max-old-space-size=${MAX_HEAP_MB}`, READER], {
    stdio: ['pipe', 'pipe', 'ignore'],
    env: {},
    timeout: MINUTE_MS,
    killSignal: 'SIGKILL',
  });
  const ended = once(reader, 'close');
  // A reader that ends early says why by its exit status.
  reader.stdin.on('error', () => undefined).end(file);

  const sheets = new Map<string, Sheet>();
  let cellCount = 0;
  try {
    for await (const line of createInterface({ input: reader.stdout })) {
      const { sheet: name, ...row } = JSON.parse(line) as SheetRow & { sheet: string };
      const sheet = sheets.get(name) ?? { name, rows: [] };
      sheets.set(name, sheet);
      addRow(sheet, row);
      cellCount += row.cells.length;
      if (cellCount > MAX_CELLS) refuse('LIST_TOO_LARGE');
      if (sheet.rows.length % 1000 === 0) await letOthersRun();
    }
    const [status, signal] = await ended;
    if (status !== 0) refuse(signal ? 'LIST_TOO_LARGE' : 'LIST_UNREADABLE');
    return [...sheets.values()];
  } finally {
    reader.kill('SIGKILL');
  }
}
