import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import PretendardRegular from '../assets/fonts/Pretendard-Regular.otf';
import PretendardSemiBold from '../assets/fonts/Pretendard-SemiBold.otf';
import { fontFamilies } from '.';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [fontFamilies.regular.latin]: Manrope_400Regular,
    [fontFamilies.semibold.latin]: Manrope_600SemiBold,
    [fontFamilies.regular.hangul]: PretendardRegular,
    [fontFamilies.semibold.hangul]: PretendardSemiBold,
  });
}
