import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 780;

/** Whether decoration must give way, so that a keypad and its figure fit without scrolling. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
