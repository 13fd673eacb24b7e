import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { MapView } from './MapView';

jest.unmock('./MapView');
jest.mock('expo-constants', () => ({ expoConfig: {} }));

const pins = [
  { id: 'a', name: '떡집', lat: 37.5, lng: 127 },
  { id: 'b', name: '정육점', lat: 37.6, lng: 127.2 },
];

test('without a Google key, Android draws no map and iOS draws its own', () => {
  render(<MapView pins={pins} onSelect={jest.fn()} label="Map" />);
  expect(screen.UNSAFE_queryAllByType('Map')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('the map frames every pin, and a tapped pin is selected', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };
  const onSelect = jest.fn();
  render(<MapView pins={pins} onSelect={onSelect} label="Map" />);
  const { region } = screen.UNSAFE_getByType('Map').props;
  for (const { lat, lng } of pins) {
    expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
  fireEvent.press(screen.getByLabelText('정육점'));
  expect(onSelect).toHaveBeenCalledWith('b');
});
