// Takes an XLSX file on standard input, and prints one JSON line for each row that holds something.
// It is plain JavaScript so that Node can run it as it is.
import { buffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';

// Excel shows 15 digits, so a formula's 49999.99999999999999 is the 50000 that the operator saw.
const parseNumber = (stored) => Number(Number(stored).toPrecision(15));

for (const { sheet, data } of await readWorkbook(await buffer(process.stdin), { parseNumber })) {
  data.forEach((values, index) => {
    if (values.every((value) => value === null)) return;
    const cells = values.map((value) => (value instanceof Date ? value.toJSON() : value) ?? '');
    console.log(JSON.stringify({ sheet, number: index + 1, cells: cells.map(String) }));
  });
}
