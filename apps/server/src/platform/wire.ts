type AsText<Value> = Value extends Date ? string : Value;

let latest = { ms: NaN, text: '' };

/** Remembers its last answer: formatting is slow, and a transaction writes one time in many rows. */
export function isoText(time: Date): string {
  const ms = time.getTime();
  if (ms !== latest.ms) latest = { ms, text: time.toISOString() };
  return latest.text;
}

/** A row as it goes into a reply, with its dates in ISO form. The reply's schema drops other fields. */
export function onWire<Row extends object>(row: Row): { [Key in keyof Row]: AsText<Row[Key]> } {
  const wire = { ...row } as Record<string, unknown>;
  for (const key in wire) {
    const value = wire[key];
    if (value instanceof Date) wire[key] = isoText(value);
  }
  return wire as { [Key in keyof Row]: AsText<Row[Key]> };
}
