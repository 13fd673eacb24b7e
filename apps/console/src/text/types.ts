/** The English texts have the Korean texts' keys. */
export type SameKeys<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : SameKeys<Korean[Key]>;
};
