import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radius, space, tones } from '@/theme';
import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';

/** Long enough for a slow reader. */
const VISIBLE_MS = 4000;

type ToastTone = 'success' | 'danger' | 'info';

export function showToast(text: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: 'note', text1: text, props: { tone } });
  AccessibilityInfo.announceForAccessibility(text);
}

const config: ToastConfig = {
  note: ({ text1, isVisible, props }) =>
    isVisible && (
      <View role="alert" style={styles.toast}>
        <Icon
          name={TONE_ICONS[props.tone as ToastTone]}
          color={tones[props.tone as ToastTone].tint}
        />
        <Text variant="label" color="onBrand" style={styles.text}>
          {text1}
        </Text>
      </View>
    ),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} type="note" topOffset={top + 60} visibilityTime={VISIBLE_MS} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '90%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1 },
});
