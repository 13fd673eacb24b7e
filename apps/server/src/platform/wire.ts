type AsText<Value> = Value extends Date ? string : Value;

/** A row as it goes into a reply, with its dates in ISO form. The reply's schema drops other fields. */
export function onWire<Row extends object>(row: Row): { [Key in keyof Row]: AsText<Row[Key]> } {
  const wire: Record<string, unknown> = {};
  for (const key in row) wire[key] = row[key] instanceof Date ? row[key].toISOString() : row[key];
  return wire as { [Key in keyof Row]: AsText<Row[Key]> };
}
