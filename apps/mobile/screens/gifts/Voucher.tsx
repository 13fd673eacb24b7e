import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, radius, space } from '@/theme';

const NOTCH = 20;

interface VoucherProps {
  title: string;
  amount: number;
  message?: string;
  /** At the top right, such as a close button. */
  corner?: ReactNode;
  /** Below the tear line. */
  children?: ReactNode;
}

/** A gift drawn as a paper voucher, the same for sender and recipient. */
export function Voucher({ title, amount, message, corner, children }: VoucherProps): ReactElement {
  const format = useFormat();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.voucher}>
      <View style={styles.face}>
        <View style={styles.top}>
          {!isNarrow && <Icon name="gift" size={22} color="deep" />}
          <Text variant="title" color="deep" style={styles.title}>
            {title}
          </Text>
          {corner ? <View style={styles.corner}>{corner}</View> : null}
        </View>
        <Text variant="figure">{format.won(amount)}</Text>
        {message ? <Text>{message}</Text> : null}
      </View>
      {children ? (
        <>
          <View aria-hidden style={styles.tear}>
            <View style={styles.notch} />
            <View style={styles.line} />
            <View style={styles.notch} />
          </View>
          <View style={styles.stub}>{children}</View>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  voucher: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  face: { gap: space.xs, padding: space.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  corner: { alignSelf: 'flex-start', margin: -space.md, marginLeft: 0 },
  tear: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: -1,
    marginVertical: -NOTCH / 2,
    overflow: 'hidden',
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    marginHorizontal: -NOTCH / 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    zIndex: 1,
  },
  // iOS dashes a border only when all four sides have one.
  line: { flex: 1, height: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  stub: { gap: space.md, padding: space.lg },
});
