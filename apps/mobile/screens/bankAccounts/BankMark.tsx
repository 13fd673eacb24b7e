import { bankName } from '@voucher/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { useLanguage } from '@/stores/language';
import { colors, radius } from '@/theme';

/** A bank's initials on a tile, in place of its trademark. The name belongs beside it. */
export function BankMark({ bankCode }: { bankCode: string }): ReactElement {
  const name = bankName(bankCode, useLanguage());
  const initials = /^[a-zA-Z][A-Z]+/.exec(name)?.[0] ?? name.charAt(0);
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="label" color="deep" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.tint,
  },
});
