import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import '@/locales';
import { LeaveGuard, Screen, Text, TextField } from '.';

const Stack = createNativeStackNavigator();

function Start() {
  return <Text>Start</Text>;
}

function Form() {
  const [name, setName] = useState('');
  return (
    <Screen title="Form">
      <TextField label="Name" value={name} onChangeText={setName} />
      <LeaveGuard when={name !== ''} />
    </Screen>
  );
}

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'Start' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={Start} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

it('lets an untouched form go', async () => {
  await press('뒤로');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('asks before going back loses typed text', async () => {
  fireEvent.changeText(screen.getByLabelText('Name'), '홍길동');
  await press('뒤로');
  await press('계속 입력');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('홍길동');

  await press('뒤로');
  await press('나가기');
  expect(screen.queryByLabelText('Name')).toBeNull();
});
