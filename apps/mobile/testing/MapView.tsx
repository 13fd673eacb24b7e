import { Pressable, View } from 'react-native';
import type { MapViewProps } from '@/services/MapView';

/** Stands in for the map: its pins as a fixed list of buttons. */
export function MapView({ pins, selectedId, onSelect, label }: MapViewProps) {
  return (
    <View accessibilityLabel={label}>
      {pins.map(({ id, name }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Pin: ${name}`}
          aria-selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
