import { onlineManager } from '@tanstack/react-query';
import { cleanup, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { startFake, type Fake } from '@voucher/sandbox/fake/client';
import { http } from '@/api/client';
import { App } from '@/app/App';
import { secureStorage } from '@/services/secureStorage';
import { endSession } from '@/stores/session';

/** The whole app, in English, talking to the in-memory fake over HTTP. */

export let fake: Fake;
let release: string | undefined;

/** Has the fake serve the database that a release saved. Call it at the top of the file. */
export function serveRelease(version: string) {
  release = version;
}

beforeAll(async () => {
  // Real replies arrive when they will, and React would warn of each one.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  fake = await startFake(release);
  http.defaults.baseURL = fake.apiUrl;
}, 120_000);

afterEach(async () => {
  cleanup();
  await endSession('signedOut');
  onlineManager.setOnline(true);
  await fake.reset();
});

afterAll(() => fake.stop());

export function launch() {
  render(<App />);
}

type Plan = Parameters<Fake['addUser']>[0];

/** Leaves a new user's sign-in on the phone, for the next launch to find. */
export async function signIn(plan?: Plan) {
  const user = await fake.addUser(plan);
  await secureStorage.set('deviceSecret', user.deviceSecret);
  await secureStorage.set('session', JSON.stringify({ ...user.tokens, id: user.id }));
  return user;
}

/** Opens Home as a new user. */
export async function launchSignedIn(plan?: Plan) {
  const user = await signIn(plan);
  launch();
  await screen.findByText('Voucher balance');
  return user;
}

export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterAmount(won: number) {
  await screen.findByLabelText('00');
  for (const digit of String(won)) fireEvent.press(screen.getByLabelText(digit));
}

export async function enterPassword(password: string) {
  const pad = within(await screen.findByTestId('password-pad'));
  for (const digit of password) fireEvent.press(pad.getByLabelText(digit));
}

export async function scan(data: string) {
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  fireEvent(camera, 'barcodeScanned', { data });
}
