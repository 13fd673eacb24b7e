/** A text for each code of one of core's refusal tables. */
export type RefusalTexts<Table> = Record<keyof Table, string>;

/** The Korean texts' keys. English may add `key_one` beside a key that takes a count. */
export type Translation<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : Translation<Korean[Key]>;
} & { [Key in keyof Korean & string as `${Key}_one`]?: string };
