import {configure, fireEvent, screen, userEvent, waitFor, within} from '@testing-library/react-native';
import {useEffect} from 'react';

import {HeadlessDevice} from '../../../dev/support/HeadlessDevice';
import {addProduct, EmulatorBusiness} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/renderApp';
import {dismissOverlays, requestConfirmation} from '../../store/overlays';

const BARCODE = '4006381333931';

configure({asyncUtilTimeout: 20_000});

let cashier;
let device;

beforeAll(async () => {
  const business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
  await addProduct(business, {barcode: BARCODE, name: 'Oil <b>5 L</b>'});
});

beforeEach(async () => {
  device = await HeadlessDevice.start(cashier);
});

afterEach(async () => {
  await dismissOverlays();
  await device.stop();
});

/** Sends the events of a native input whose whole text is `text` at Enter. */
async function submitScanField(text) {
  const field = await screen.findByLabelText('Scan or search');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing', {nativeEvent: {text}});
}

function createCamera(report) {
  return function CameraScanner(props) {
    useEffect(() => report(props), [props]);
    return null;
  };
}

test('two scans are kept apart when the native input ignored the clear between them', async () => {
  renderApp(device);
  await submitScanField(BARCODE);
  await submitScanField(BARCODE + BARCODE);
  expect(await screen.findByText('2 × Oil <b>5 L</b>')).toBeOnTheScreen();
});

test.each(['12345', BARCODE.slice(0, 8)])('the unknown code %s is named', async code => {
  renderApp(device);
  await submitScanField(code);
  expect(await screen.findByText(`No product for code ${code}`)).toBeOnTheScreen();
});

test('a submitted name leads to its product, which is added with the typed quantity', async () => {
  renderApp(device);
  await submitScanField('3*oil');
  fireEvent.press(await within(await screen.findByLabelText('Choose a product')).findByText('Oil <b>5 L</b>'));
  expect(await screen.findByText('3 × Oil <b>5 L</b>')).toBeOnTheScreen();
});

test('the soft keyboard opens only after the scan field is pressed', async () => {
  renderApp(device);
  const field = await screen.findByLabelText('Scan or search');
  const isShownAtFirst = field.props.showSoftInputOnFocus;
  fireEvent.press(field);
  expect([isShownAtFirst, field.props.showSoftInputOnFocus]).toEqual([false, true]);
});

test('a barcode that the camera reports in several frames is added once', async () => {
  renderApp(device, {CameraScanner: createCamera(({onScan}) => [BARCODE, BARCODE].forEach(code => onScan(code)))});
  await userEvent.press(await screen.findByLabelText('Scan with the camera'));
  expect(await screen.findByText('1 × Oil <b>5 L</b>')).toBeOnTheScreen();
});

test('a denied camera permission leads to the settings', async () => {
  renderApp(device, {CameraScanner: createCamera(({onUnavailable}) => onUnavailable('permissionDenied'))});
  await userEvent.press(await screen.findByLabelText('Scan with the camera'));
  expect(await screen.findByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
});

test('opening the settings closes the camera dialog, so that the next attempt checks the permission again', async () => {
  renderApp(device, {CameraScanner: createCamera(({onUnavailable}) => onUnavailable('permissionDenied'))});
  await userEvent.press(await screen.findByLabelText('Scan with the camera'));
  await userEvent.press(await screen.findByText('Open Settings'));
  await waitFor(() => expect(screen.queryByText('Open Settings')).not.toBeOnTheScreen());
});

test('a sign-out declines the pending confirmation', async () => {
  renderApp(device);
  await screen.findByLabelText('Scan or search');
  const answer = requestConfirmation({title: 'Clear the cart?', message: '', confirmLabel: 'Clear'});
  await device.manager.signOut();
  expect(await answer).toBe(false);
});

test('leaving a split payment asks first', async () => {
  renderApp(device);
  await submitScanField(BARCODE);
  await submitScanField('');
  fireEvent.changeText(await screen.findByLabelText('Cash received'), '1');
  await userEvent.press(screen.getByLabelText('Card'));
  await userEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('Discard this split payment?')).toBeOnTheScreen();
});

test('closing a line with an unapplied discount asks first', async () => {
  renderApp(device);
  await submitScanField(BARCODE);
  await userEvent.press(await screen.findByText('View cart (1)'));
  await userEvent.press(await screen.findByLabelText('Edit Oil <b>5 L</b>'));
  fireEvent.changeText(await screen.findByLabelText('Discount'), '1');
  await userEvent.press(screen.getByLabelText('Close'));
  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

test("Share PDF hands the printer an invoice in which the product's name stays text", async () => {
  const sharePdf = jest.fn(async () => undefined);
  renderApp(device, {printer: {sharePdf}});
  await submitScanField(BARCODE);
  await submitScanField('');
  await userEvent.press(await screen.findByRole('button', {name: 'Complete sale'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Share PDF'}));
  await waitFor(() =>
    expect(sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({html: expect.stringContaining('Oil &lt;b&gt;5 L&lt;/b&gt;')}),
    ),
  );
});
