import { appendFileSync, closeSync, ftruncateSync, openSync, readFileSync } from 'node:fs';

export interface Journal<Entry> {
  append(entry: Entry): void;
  close(): void;
}

/** An append-only file of JSON lines. Each saved entry is replayed before this returns. */
export function openJournal<Entry>(path: string, replay: (entry: Entry) => void): Journal<Entry> {
  const file = openSync(path, 'a+', 0o600);
  const saved = readFileSync(file);
  // A line that a crash cut short was never acknowledged.
  const wholeBytes = saved.lastIndexOf('\n') + 1;
  ftruncateSync(file, wholeBytes);
  for (const line of saved.toString('utf8', 0, wholeBytes).split('\n'))
    if (line) replay(JSON.parse(line) as Entry);

  return {
    append: (entry) => appendFileSync(file, `${JSON.stringify(entry)}\n`),
    close: () => closeSync(file),
  };
}
