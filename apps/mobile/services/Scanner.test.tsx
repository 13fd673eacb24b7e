import { fireEvent, render, screen } from '@testing-library/react-native';
import { Scanner } from './Scanner';

let mockFocused = true;
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockFocused }));
jest.useFakeTimers();

function holdInView(data: string, ms: number) {
  for (let held = 0; held < ms; held += 100) {
    fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
    jest.advanceTimersByTime(100);
  }
}

test('a code held in view is reported once, and again when it is shown anew', () => {
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} />);
  holdInView('foreign', 5000);
  holdInView('shop', 5000);
  holdInView('foreign', 100);
  expect(onScan.mock.calls).toEqual([['foreign'], ['shop'], ['foreign']]);
});

test('after a pause, the code that caused it is not reported again, but a new one is', () => {
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} />);
  holdInView('first', 100);
  screen.rerender(<Scanner onScan={onScan} paused />);
  holdInView('first', 5000);
  holdInView('second', 100);
  expect(onScan).toHaveBeenCalledTimes(1);
  screen.rerender(<Scanner onScan={onScan} />);
  holdInView('first', 100);
  holdInView('second', 100);
  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

test("the whole code is reported, not Android's form for display", () => {
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} />);
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data: 'a', raw: 'a:b' });
  expect(onScan.mock.calls).toEqual([['a:b']]);
});

test('the camera is released while another screen is in front', () => {
  mockFocused = false;
  render(<Scanner onScan={jest.fn()} />);
  expect(screen.UNSAFE_queryByType('CameraView')).toBeNull();
  mockFocused = true;
});
