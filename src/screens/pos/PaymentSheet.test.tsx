import {act, configure, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {CASE_OF_12} from '../../../functions/test/inventory/fixtures';
import {PosFixture} from '../../../test/device/PosFixture';
import {buildLine, buildProductPayload, buildSale} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/renderApp';
import {dismissOverlays} from '../../store/overlays';

const PACK = {...CASE_OF_12, barcode: 'CASE-12', salePrice: 9000};

configure({asyncUtilTimeout: 20_000});

let pos;

async function editProduct(fields) {
  const {id, version, sku} = await pos.business.getRecord('products', pos.product.id);
  await pos.business.admin.post('saveProduct', buildProductPayload({id, version, sku, ...fields}));
}

/** Replaces the listener with one that reports nothing, so that the cache falls behind the server. */
async function stubListener() {
  const {session} = pos.device;
  await new Promise(resolve => {
    session.backend.watchBusiness = () => {
      resolve();
      return () => undefined;
    };
    session.retrySync();
  });
}

/** Sells `code` for cash. The server's refusal of `line` is fetched first, so that it always arrives promptly. */
async function attemptSale(code, line) {
  const {
    code: errorCode,
    message,
    details,
  } = await pos.cashier.post('postSale', buildSale(pos.business, [line])).catch(error => error);
  pos.interceptNextBatch(async () => ({results: [{error: {code: errorCode, message, details}}]}));
  renderApp(pos.device);
  fireEvent(await screen.findByLabelText('Scan or search'), 'submitEditing', {nativeEvent: {text: code}});
  await screen.findByText(/^1 × /);
  await userEvent.press(screen.getByText(/^View cart/));
  await userEvent.press(await screen.findByText(/^Charge \$/));
  await userEvent.press(await screen.findByText('Complete sale'));
}

beforeEach(async () => {
  pos = await PosFixture.create();
  await editProduct({packs: [PACK]});
  await pos.device.waitForSync();
  await stubListener();
});

afterEach(async () => {
  await dismissOverlays();
  await pos.stopDevices();
});

test('a sale that the server refuses for its price takes the new price in one press', async () => {
  await editProduct({packs: [PACK], salePrice: 1200});
  await attemptSale(pos.product.sku, buildLine(pos.product));
  await userEvent.press(await screen.findByText('Use today’s prices'));
  expect(await screen.findAllByText('$12.00')).not.toHaveLength(0);
});

test('a sale that the server refuses for a removed pack becomes single units in one press', async () => {
  await editProduct({packs: []});
  await attemptSale(PACK.barcode, buildLine(pos.product, {packId: PACK.id, unitPrice: PACK.salePrice}));
  const button = await screen.findByText('Use today’s prices');
  const {onDismiss} = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible).props;
  await userEvent.press(button);
  // iOS answers a confirmation on its dismissal, which the mock of Modal does not report.
  act(onDismiss);
  expect(await screen.findAllByText('$120.00')).not.toHaveLength(0);
});
