import { romanize } from 'es-hangul';
import { PROVINCES, type Province } from './merchants';
import { plainText } from './text';

/** District names repeat across provinces, so it takes both to name one. */
export interface District {
  province: string;
  district: string;
}

/** Each province's official name, and how road signs spell it. */
const PROVINCE_NAMES: Record<Province, string[]> = {
  서울: ['서울특별시', '서울시', 'seoul'],
  부산: ['부산광역시', '부산시', 'busan'],
  대구: ['대구광역시', '대구시', 'daegu'],
  인천: ['인천광역시', '인천시', 'incheon'],
  광주: ['광주광역시', 'gwangju'],
  대전: ['대전광역시', '대전시', 'daejeon'],
  울산: ['울산광역시', '울산시', 'ulsan'],
  세종: ['세종특별자치시', 'sejong'],
  경기: ['경기도', 'gyeonggi-do'],
  강원: ['강원특별자치도', '강원도', 'gangwon-do'],
  충북: ['충청북도', 'chungcheongbuk-do', 'chungbuk'],
  충남: ['충청남도', 'chungcheongnam-do', 'chungnam'],
  전북: ['전북특별자치도', '전라북도', 'jeollabuk-do', 'jeonbuk'],
  전남: ['전라남도', 'jeollanam-do', 'jeonnam'],
  경북: ['경상북도', 'gyeongsangbuk-do', 'gyeongbuk'],
  경남: ['경상남도', 'gyeongsangnam-do', 'gyeongnam'],
  제주: ['제주특별자치도', '제주도', 'jeju-do'],
};

function namesOf(province: string): string[] {
  return [province, ...(PROVINCE_NAMES[province as Province] ?? [])];
}

function wordsOf(typed: string): string[] {
  return plainText(typed)
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** Reads "중구", which is any province's, or "서울 중구" or "서울특별시 중구". */
export function readDistrict(typed: string): { provinces: readonly string[]; district: string } {
  const [first = '', ...rest] = wordsOf(typed);
  const province = rest.length > 0 && PROVINCES.find((name) => namesOf(name).includes(first));
  return province
    ? { provinces: [province], district: rest.join(' ') }
    : { provinces: PROVINCES, district: [first, ...rest].join(' ') };
}

/** Decomposed, so that a syllable still being typed (조, 종ㄹ) already matches 종로구. */
function searchable(text: string): string {
  return text.normalize('NFKD').replace(/[\s-]/g, '');
}

/** The districts that hold every typed word, in Hangul or romanised. */
export function searchDistricts(districts: readonly District[], typed: string): District[] {
  const words = wordsOf(typed).map(searchable);
  return districts.filter(({ province, district }) => {
    const spellings = [...namesOf(province).map((name) => name + district), romanize(district)];
    return words.every((word) => spellings.some((spelling) => searchable(spelling).includes(word)));
  });
}
