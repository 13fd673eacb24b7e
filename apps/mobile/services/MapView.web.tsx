import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors, sizes } from '@/theme';
import type { Position } from './location';
import { regionAround } from './mapRegion';
import type { MapViewProps } from './MapView';

/** Pins on a plain grid: map tiles would need an outside host. */
export function MapView({
  pins,
  here,
  selectedId,
  onSelect,
  label,
  style,
}: MapViewProps): ReactElement {
  const region = regionAround(here ? [here, ...pins] : pins);
  const at = ({ lat, lng }: Position): ViewStyle => ({
    left: `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`,
    top: `${55 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`,
  });

  return (
    <View role="img" aria-label={label} style={style}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id="blocks" width={44} height={44} patternUnits="userSpaceOnUse">
            <Rect width={44} height={44} fill={colors.card} />
            <Rect x={2} y={2} width={40} height={40} rx={6} fill={colors.tint} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#blocks)" />
      </Svg>
      {here && <View style={[styles.here, at(here)]} />}
      {pins.map((pin) => (
        // Left out of the tab order: the list offers the same shops.
        <Pressable
          key={pin.id}
          testID="map-pin"
          tabIndex={-1}
          onPress={() => onSelect(pin.id)}
          style={[styles.pin, at(pin), pin.id === selectedId && styles.selected]}
        >
          <Svg width={24} height={32} viewBox="0 0 24 32">
            <Path
              d="M12 1a11 11 0 0 1 11 11c0 7-11 19-11 19S1 19 1 12A11 11 0 0 1 12 1z"
              fill={pin.id === selectedId ? colors.red : colors.deep}
              stroke={colors.card}
              strokeWidth={1.5}
            />
            <Circle cx={12} cy={12} r={4} fill={colors.card} />
          </Svg>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    marginLeft: -sizes.touch / 2,
    marginTop: -sizes.touch + 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { zIndex: 1 },
  here: {
    position: 'absolute',
    width: 18,
    height: 18,
    margin: -9,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.green,
  },
});
