import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle, View } from 'react-native';
import PlatformMap, { Marker } from 'react-native-maps';
import { colors } from '@/theme';
import type { Position } from './location';
import { regionAround } from './mapRegion';

export interface Pin extends Position {
  id: string;
  name: string;
}

export interface MapViewProps {
  /** At least one. The map frames them all, and `here`. */
  pins: Pin[];
  here?: Position;
  selectedId?: string;
  onSelect(id: string): void;
  /** For screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function MapView(props: MapViewProps): ReactElement | null {
  const { pins, here, selectedId, onSelect, label, style } = props;
  // Google's map crashes the app without a key. The list stands alone then.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey) return null;

  return (
    <View style={style}>
      <PlatformMap
        style={StyleSheet.absoluteFill}
        accessibilityLabel={label}
        region={regionAround(here ? [here, ...pins] : pins)}
        showsUserLocation={here !== undefined}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        {pins.map(({ id, name, lat, lng }) => (
          <Marker
            // Android draws a pin's colour only when it is mounted.
            key={`${id}.${id === selectedId}`}
            coordinate={{ latitude: lat, longitude: lng }}
            accessibilityLabel={name}
            pinColor={id === selectedId ? colors.red : colors.brand}
            onPress={() => onSelect(id)}
          />
        ))}
      </PlatformMap>
    </View>
  );
}
