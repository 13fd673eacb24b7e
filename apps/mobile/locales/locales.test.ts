import { RefusalError, UnknownOutcomeError } from '@/api/errors';
import { FORMATS } from '@/utils/format';
import { i18n } from '.';
import { en } from './en';
import { errorText } from './errorText';
import { ko } from './ko';

const korean = i18n.getFixedT('ko');
const english = i18n.getFixedT('en');

function textsOf(node: object, path = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : textsOf(value, `${path}${key}.`),
  );
}

it('uses only formats that exist', () => {
  const unknown = [...textsOf(ko), ...textsOf(en)].filter(([, text]) =>
    [...text.matchAll(/{{\w+, *(\w+)}}/g)].some(([, name]) => !(name! in FORMATS.ko)),
  );
  expect(unknown).toEqual([]);
});

it('has one text for each refusal', () => {
  const codes = textsOf(ko).flatMap(([key]) => /^\w+\.refusals\.(\w+)$/.exec(key)?.[1] ?? []);
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

it("words a refusal with its figures, from the server or from one of core's rules", () => {
  const details = { shortfall: 12_500 };
  expect(errorText(korean, new RefusalError('INSUFFICIENT_BALANCE', details))).toContain(
    '12,500원',
  );
  expect(errorText(english, { code: 'INSUFFICIENT_BALANCE', details })).toContain('₩12,500');
});

it('gives the end of a lock in Korean time', () => {
  const locked = new RefusalError('AUTH_LOCKED', { lockedUntil: '2027-01-06T15:30:00.000Z' });
  expect(errorText(korean, locked)).toContain('오전 12:30');
});

it('tells a slow server from an unreachable one', () => {
  expect(errorText(english, new UnknownOutcomeError('timeout'))).toBe(en.common.errors.timeout);
  expect(errorText(english, new UnknownOutcomeError('unreachable'))).toBe(
    en.common.errors.unreachable,
  );
});

it.each([new TypeError('secret'), null, { code: 'FROM_A_NEWER_SERVER' }])(
  'has plain words for %p',
  (error) => {
    expect(errorText(english, error)).toBe(en.common.errors.unexpected);
  },
);

it('shows a name as typed, also one that looks like markup or a placeholder', () => {
  const name = "<b>O'Neil</b> {{name}} $t(common.close)";
  expect(english('home.name', { name })).toBe(name);
});
