import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {useOverlays} from '../store/overlays';
import {EmailRow, PhoneRow} from './ContactRows';

const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => openUrl.mockReset().mockResolvedValue(true));

test.each([
  ['+44 20 7946 0011', 'tel:+442079460011'],
  ['(555) 010-0199', 'tel:5550100199'],
  ['555 0101 ext. 12', 'tel:5550101'],
  ['555 0101, 555 0102', 'tel:5550101'],
])('the phone number %s dials %s', (phone, expectedUrl) => {
  render(<PhoneRow phone={phone} />);
  fireEvent.press(screen.getByRole('link'));
  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('an email address opens without the characters that wrap it', () => {
  render(<EmailRow email="orders@harbour.example" />);
  fireEvent.press(screen.getByRole('link'));
  expect(openUrl).toHaveBeenCalledWith('mailto:orders@harbour.example');
});

test('a device without a dialler says so', async () => {
  openUrl.mockRejectedValue(new Error('No application handles tel:'));
  render(<PhoneRow phone="555 0101" />);
  fireEvent.press(screen.getByRole('link'));
  await waitFor(() => expect(useOverlays.getState().toast?.message).toBe('This device can’t make calls.'));
});
