import { screen } from '@testing-library/react-native';
import { launchSignedIn, press, type } from '@/testing/app';
import { phone } from '@/testing/phone';

async function pickContact() {
  await launchSignedIn();
  await press('Gift');
  await press('Pick from contacts');
}

test("a contact's mobile numbers are offered, and its label is confirmed as a legal name", async () => {
  const numbers = ['02-345-6789', '\u202A+82 10-2345-6789\u202C', '01023456789', '010 9876 5432'];
  phone.permissions.contacts = 'granted';
  phone.contact = { name: 'Mum', phoneNumbers: numbers.map((number) => ({ number })) };
  await pickContact();

  await press(/010-2345-6789/);
  await press('Next');
  await screen.findByText('Is “Mum” their legal name?');
  await press('Change the name');
  await type("Recipient's name", 'Park Sunja');
  await press('Next');
  expect(await screen.findByText('010-2345-6789')).toBeTruthy();
});

test('without the contacts permission, typing works', async () => {
  phone.permissions.contacts = 'blocked';
  await pickContact();
  await screen.findByText(/can't see your contacts/);

  await type("Recipient's name", 'Park Sunja');
  await type("Recipient's mobile number", '010 2345 6789');
  await press('Next');
  expect(await screen.findByText('010-2345-6789')).toBeTruthy();
});
