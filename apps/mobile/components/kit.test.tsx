import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { CrashBoundary } from '@/app/CrashBoundary';
import { AmountEntry, AmountKeypad, Button, Text } from '.';

function Amount() {
  const [amount, setAmount] = useState(0);
  return (
    <View>
      <AmountEntry label="Amount" value={amount} onChange={setAmount} />
      <AmountKeypad value={amount} onChange={setAmount} />
    </View>
  );
}

function press(...names: string[]) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

it('builds an amount from keys and chips, and reads it back in Korean units', () => {
  render(<Amount />);
  press('00', '5', '00', '7', '한 글자 지우기', '00', '+10만');
  expect(screen.getByText('150,000원')).toBeOnTheScreen();
  expect(screen.getByText('15만 원')).toBeOnTheScreen();
  press('한 글자 지우기');
  expect(screen.getByText('1만 5,000원')).toBeOnTheScreen();

  fireEvent(screen.getByRole('button', { name: '한 글자 지우기' }), 'longPress');
  expect(screen.getByText('0원')).toBeOnTheScreen();
});

it('ignores a key that would pass the largest amount', () => {
  render(<Amount />);
  press(...'99999999999');
  expect(screen.getByText('999,999,999원')).toBeOnTheScreen();
});

it('takes no press while a button is busy or has a reason to be off', () => {
  const onPress = jest.fn();
  render(
    <View>
      <Button label="busy" busy onPress={onPress} />
      <Button label="off" disabledReason="No network" onPress={onPress} />
    </View>,
  );
  press('busy', 'off');
  expect(onPress).not.toHaveBeenCalled();
  expect(screen.getByText('No network')).toBeOnTheScreen();
});

it('sets figures in Manrope and Hangul in Pretendard', () => {
  render(<Text>{'15,000원'.normalize('NFD')}</Text>);
  expect(screen.getByText(/15,000/)).toHaveStyle({ fontFamily: 'Manrope-Regular' });
  expect(screen.getByText('원'.normalize('NFD'))).toHaveStyle({ fontFamily: 'Pretendard-Regular' });
});

it('offers a fresh start when a screen crashes', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Flaky = jest.fn((): React.ReactNode => {
    throw new Error('A bug');
  });
  render(
    <CrashBoundary>
      <Flaky />
    </CrashBoundary>,
  );
  Flaky.mockImplementation(() => <Text>Back again</Text>);
  press('다시 시도');
  expect(screen.getByText('Back again')).toBeOnTheScreen();
  log.mockRestore();
});
