import { useLanguage } from '@/stores/language';
import { FORMATS, type Formats } from '@/utils/format';

export function useFormat(): Formats {
  return FORMATS[useLanguage()];
}
