import type { ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { colors, radius, space, tones } from '@/theme';
import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';

/** Long enough for a slow reader. */
const VISIBLE_MS = 4000;

/** Clears the tab bar and its raised button. */
const LOWEST_OFFSET = 88;

const useFooterHeight = create(() => 0);

/** Until the function that it returns is called. */
export function keepToastsAbove(footerHeight: number): () => void {
  useFooterHeight.setState(footerHeight);
  return () => useFooterHeight.setState((height) => (height === footerHeight ? 0 : height));
}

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
  const { bottom } = useSafeAreaInsets();
  const offset = bottom + Math.max(useFooterHeight(), LOWEST_OFFSET);
  return (
    // The library avoids the keyboard on iOS only.
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {/* Its own offset is read only once, and the screen may change while a toast shows. */}
      <View style={[styles.room, { marginBottom: offset }]}>
        <Toast
          config={config}
          type="note"
          position="bottom"
          bottomOffset={space.sm}
          avoidKeyboard={false}
          visibilityTime={VISIBLE_MS}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  room: { flex: 1, overflow: 'hidden' },
  toast: {
    pointerEvents: 'none',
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
