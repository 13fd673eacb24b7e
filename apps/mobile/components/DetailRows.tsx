import { setStringAsync } from 'expo-clipboard';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { showToast } from './toast';
import { Touchable } from './Touchable';

export interface DetailRow {
  label: string;
  value: ReactNode;
  color?: ColorName;
  /** For the total. */
  strong?: boolean;
}

/** Rows that do not apply may be left in as `false` or `null`. */
export type DetailRowList = readonly (DetailRow | false | null | undefined)[];

export function presentRows(rows: DetailRowList): DetailRow[] {
  return rows.filter((row): row is DetailRow => Boolean(row));
}

interface DetailRowsProps {
  rows: DetailRowList;
  /** With no space between the rows. */
  tight?: boolean;
}

export function DetailRows({ rows, tight }: DetailRowsProps): ReactElement {
  return (
    <View style={!tight && styles.spaced}>
      {presentRows(rows).map(({ label, value, color, strong }, index) => (
        <View key={index} accessible={typeof value === 'string'} style={styles.row}>
          <Text
            variant={strong ? 'label' : 'body'}
            color={strong ? 'text' : 'secondary'}
            style={styles.label}
          >
            {label}
          </Text>
          <View style={styles.value}>
            {typeof value === 'string' ? (
              <Text variant={strong ? 'title' : 'label'} color={color} style={styles.right}>
                {value}
              </Text>
            ) : (
              value
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** A record's id, which a tap copies whole. */
export function Reference({ value, label }: { value: string; label?: string }): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t('common.reference');
  const copy = async (): Promise<void> => {
    if (await setStringAsync(value)) showToast(t('common.copied'));
  };

  return (
    <Touchable
      accessibilityHint={t('common.copy', { label: name })}
      onPress={copy}
      style={styles.reference}
    >
      <View style={styles.referenceTexts}>
        <Text color="secondary">{name}</Text>
        <Text variant="caption" color="faint">
          {value}
        </Text>
      </View>
      <Icon name="copy-outline" size={20} color="deep" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  right: { textAlign: 'right' },
  reference: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  referenceTexts: { flex: 1 },
});
