import DataLoader from 'dataloader';
import type { Connection } from './database';

const MAX_KEYS = 1000;

/**
 * A prepared query that answers for many keys at once, so that concurrent requests share one trip
 * to the database. `$1` is the array of keys, and `$2`, if the text uses it, is the time. Each row
 * names its key in a column called `key`.
 */
export interface Lookup<Row> {
  name: string;
  text: string;
  /** Only carries the type. */
  row?: Row;
}

export type Find = <Row>(lookup: Lookup<Row>, key: string) => Promise<Row[]>;

export function createFinder(
  connection: Connection,
  now: () => Date,
  schedule?: (dispatch: () => void) => void,
): Find {
  const loaders = new Map<Lookup<unknown>, DataLoader<string, unknown[]>>();

  async function findAll(
    { name, text }: Lookup<unknown>,
    keys: readonly string[],
  ): Promise<unknown[][]> {
    const rowsByKey = new Map(keys.map((key) => [key, [] as unknown[]]));
    const distinct = [...rowsByKey.keys()];
    const values = text.includes('$2') ? [distinct, now().toISOString()] : [distinct];
    const { rows } = await connection.query<{ key: string }>({ name, text, values });
    for (const row of rows) rowsByKey.get(row.key)!.push(row);
    return keys.map((key) => rowsByKey.get(key)!);
  }

  return <Row>(lookup: Lookup<Row>, key: string) => {
    let loader = loaders.get(lookup);
    if (!loader) {
      loader = new DataLoader((keys) => findAll(lookup, keys), {
        cache: false,
        maxBatchSize: MAX_KEYS,
        batchScheduleFn: schedule,
      });
      loaders.set(lookup, loader);
    }
    return loader.load(key) as Promise<Row[]>;
  };
}
