import { v7 } from 'uuid';

/** Ids that grow with time keep index writes together, and order the records of one millisecond. */
export function newId(): string {
  return v7();
}
