import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';
import { Text } from './Text';

/** The name's first letter. The name itself belongs beside it. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const [initial = ''] = name.trim().toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant={size > 56 ? 'heading' : 'title'} color="deep" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
});
