import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, readPhone } from './phones';

const FORMS = [
  '010ABCDEFGH',
  '010-ABCD-EFGH',
  '010.ABCD.EFGH',
  ' 010 ABCD EFGH ',
  '(010) ABCD-EFGH',
  '010)ABCD-EFGH',
  '+82 10-ABCD-EFGH',
  '+82 010-ABCD-EFGH',
  '+82 (0)10 ABCD EFGH',
  '(+82) 10-ABCD-EFGH',
  '8210ABCDEFGH',
  '82-10-ABCD-EFGH',
  '10ABCDEFGH',
  '010\u2013ABCD\u2013EFGH',
  '\u202A010-ABCD-EFGH\u202C',
];

const written = (form, digits) =>
  form.replace(/[A-H]/g, (letter) => digits['ABCDEFGH'.indexOf(letter)]);
const fullWidth = (text) =>
  text.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));

test.each(FORMS)('any number written as %j is read, in plain or full-width digits', (form) => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9]{8}$/), (digits) => {
      expect(readPhone(written(form, digits))).toEqual({ phone: `010${digits}` });
      expect(readPhone(fullWidth(written(form, digits)))).toEqual({ phone: `010${digits}` });
    }),
    { seed: 1, numRuns: 30, examples: [['23456789'], ['00000000'], ['82108210']] },
  );
});

test.each([
  ['', 'notANumber'],
  ['엄마', 'notANumber'],
  ['call 010-2345-6789', 'notANumber'],
  ['010-2345-6789 ext. 1', 'notANumber'],
  ['+1 415 555 2671', 'foreign'],
  ['+81 90-1234-5678', 'foreign'],
  ['02-345-6789', 'notMobile'],
  ['070-2345-6789', 'notMobile'],
  ['1588-1234', 'notMobile'],
  ['010-234-5678', 'wrongLength'],
  ['010-2345-67890', 'wrongLength'],
])('%j is refused as %s', (typed, problem) => expect(readPhone(typed)).toEqual({ problem }));

test.each(['010-2345-6789', '011-234-5678', '019-2345-6789'])(
  '%s is shown as it is usually written',
  (typed) => expect(formatPhone(readPhone(typed).phone)).toBe(typed),
);
