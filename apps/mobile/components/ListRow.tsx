import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, radius, space, type Tone } from '@/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile, such as an avatar. */
  leading?: ReactNode;
  /** At the right. It drops under the title when large text leaves no room. */
  value?: ReactNode;
  /** Under the subtitle, such as a badge. */
  children?: ReactNode;
}

function Content({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  children,
}: RowContent): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <>
      {!isNarrow && (leading ?? (icon && <IconTile name={icon} tone={tone} />))}
      <View style={styles.middle}>
        <View style={[styles.texts, isNarrow && styles.wholeLine]}>
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="faint">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {typeof value === 'string' ? <Text color="secondary">{value}</Text> : value}
      </View>
    </>
  );
}

interface ListRowProps extends RowContent {
  onPress?: () => void;
  disabled?: boolean;
  /** In place of the chevron, and outside the row's own press area, so it may be a button. */
  trailing?: ReactNode;
  chevron?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  onPress,
  disabled,
  trailing,
  chevron = !trailing,
  accessibilityLabel,
  ...content
}: ListRowProps): ReactElement {
  return (
    <View style={styles.frame}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.row, styles.grow, disabled && styles.off]}
        >
          <Content {...content} />
          {chevron && <Icon name="chevron-forward" size={18} color="faint" />}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.grow]}>
          <Content {...content} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

interface ChoiceRowProps extends RowContent, Pick<ComponentProps<typeof Touchable>, 'disabled'> {
  selected: boolean;
  onPress: () => void;
}

/** One of several. Put them in a `ChoiceGroup`. */
export function ChoiceRow({
  selected,
  onPress,
  disabled,
  ...content
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, styles.choice, selected && styles.chosen, disabled && styles.off]}
    >
      <Content {...content} />
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? 'deep' : 'faint'}
      />
    </Touchable>
  );
}

export function ChoiceGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

interface SwitchRowProps extends Omit<RowContent, 'value'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which is easier to hit than the knob. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.off]}
    >
      <Content {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', alignItems: 'flex-start' },
  wholeLine: { flexBasis: '100%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  off: { opacity: 0.5 },
  group: { gap: space.sm },
  choice: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.row,
  },
  chosen: { borderColor: colors.deep },
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.faint },
  trackOn: { backgroundColor: colors.brand, alignItems: 'flex-end' },
  knob: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.card },
});
