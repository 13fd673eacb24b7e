import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a long set: one line that runs to the screen's edges, in place of wrapping. */
  scroll?: boolean;
  /** The pills switch between pages, and are not a filter or a field. */
  tabs?: boolean;
  /** For a second, lesser set under a first. */
  soft?: boolean;
}

export function Pills<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
  tabs,
  soft,
}: PillsProps<Value>): ReactElement {
  const chosenInk = soft ? 'deep' : 'onBrand';
  const group = (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, scroll ? styles.line : styles.wrapped]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            {...(tabs
              ? { role: 'tab', 'aria-selected': isChosen }
              : { role: 'radio', 'aria-checked': isChosen })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                soft && styles.soft,
                isChosen && (soft ? styles.softChosen : styles.chosen),
              ]}
            >
              <Text variant="label" color={isChosen ? chosenInk : 'secondary'} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  return scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge },
  group: { flexDirection: 'row', columnGap: space.sm },
  line: { paddingHorizontal: space.edge },
  wrapped: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', paddingVertical: space.xs },
  pill: {
    paddingVertical: space.sm,
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  soft: { backgroundColor: 'transparent', borderColor: 'transparent' },
  softChosen: { backgroundColor: colors.tint, borderColor: colors.deep },
  chosen: { backgroundColor: colors.deep, borderColor: colors.deep },
});
