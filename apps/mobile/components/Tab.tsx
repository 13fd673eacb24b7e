import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { colors, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TAB_ICON_SIZE = 24;

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

interface TabProps {
  label: string;
  /** Drawn filled while the tab is open, and in outline otherwise. */
  icon: WithOutline<IconName>;
  isOpen: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** In place of the icon. */
  children?: ReactNode;
}

export function Tab({ label, icon, isOpen, onPress, style, children }: TabProps): ReactElement {
  const color = isOpen ? 'deep' : 'faint';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isOpen}
      // Five labels cannot grow far, so iOS shows a large one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      {children ?? (
        <Icon name={isOpen ? icon : `${icon}-outline`} size={TAB_ICON_SIZE} color={color} />
      )}
      <Text
        variant={isOpen ? 'tag' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabList({ style, ...props }: ViewProps): ReactElement {
  return <View role="tablist" {...props} style={[styles.list, style]} />;
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
