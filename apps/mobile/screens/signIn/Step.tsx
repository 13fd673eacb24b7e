import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { IconTile, Screen, Text, type IconName } from '@/components';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { space } from '@/theme';

/** What the flow around a step decides. */
export interface StepFrame {
  header?: ReactNode;
  headerRight?: ReactNode;
  onBack?: () => void;
}

interface StepProps extends StepFrame {
  icon?: IconName;
  title: string;
  body: string;
  footer?: ReactNode;
  /** Puts the children at the bottom, under the thumb: for a keypad. */
  low?: boolean;
  children: ReactNode;
}

/** One question to a screen. */
export function Step({ icon, title, body, low, children, ...screen }: StepProps): ReactElement {
  const isShort = useIsShortScreen();
  // Steps are not screens of the navigator, so Android's Back would leave the whole flow.
  const { onBack } = screen;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!onBack || !isFocused || Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    }).remove;
  }, [onBack, isFocused]);

  return (
    <Screen {...screen}>
      <View aria-live="polite" style={[styles.question, low && styles.centred]}>
        {icon && !isShort && <IconTile name={icon} size={56} />}
        <Text variant="heading" heading={1} center={low}>
          {title}
        </Text>
        <Text color="secondary" center={low}>
          {body}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm, paddingBottom: space.sm },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
