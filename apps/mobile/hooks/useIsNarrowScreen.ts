import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 240;

/** Whether the text is so large that icons beside it must give way, to keep its words whole. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
