import { expect, test } from 'vitest';
import { PROVINCES } from './merchants';
import { readDistrict, searchDistricts } from './nearby';

const districts = ['서울 중구', '서울 종로구', '부산 중구', '경기 수원시 팔달구'].map((name) => ({
  province: name.slice(0, 2),
  district: name.slice(3),
}));

test.each([
  ['', ['서울 중구', '서울 종로구', '부산 중구', '경기 수원시 팔달구']],
  ['중구', ['서울 중구', '부산 중구']],
  ['서울중구', ['서울 중구']],
  [' 부산광역시  중구 ', ['부산 중구']],
  ['종ㄹ', ['서울 종로구']],
  ['종로'.normalize('NFD'), ['서울 종로구']],
  ['경기도 팔달', ['경기 수원시 팔달구']],
  ['Jongno-gu, Seoul', ['서울 종로구']],
  ['강남', []],
])('searching districts for "%s"', (typed, found) => {
  const names = searchDistricts(districts, typed).map((d) => `${d.province} ${d.district}`);
  expect(names).toEqual(found);
});

test.each([
  ['중구', PROVINCES, '중구'],
  ['서울특별시  중구', ['서울'], '중구'],
  ['수원시 팔달구', PROVINCES, '수원시 팔달구'],
  ['경기 광주시', ['경기'], '광주시'],
  ['세종', PROVINCES, '세종'],
])('"%s" names a district', (typed, provinces, district) => {
  expect(readDistrict(typed)).toEqual({ provinces, district });
});
