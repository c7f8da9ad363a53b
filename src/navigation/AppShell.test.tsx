import {ROLES} from '@cratewell/domain';
import {configure, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {addCustomer, addProduct, buildLine, buildSale, EmulatorBusiness} from '../../test/support/fixtures';
import {renderApp} from '../../test/support/renderApp';
import {common, states} from '../constants/strings/common';
import {more} from '../constants/strings/shell';

const WINDOW_SIZES = {phone: {width: 390, height: 844}, tablet: {width: 1280, height: 800}};
const TEST_TIMEOUT_MS = 180_000;

configure({asyncUtilTimeout: 40_000});

const members = {};
let device;

beforeAll(async () => {
  const business = await EmulatorBusiness.create();
  for (const role of ROLES) {
    members[role] = role === 'admin' ? business.admin : await business.addMember(role);
  }
  const product = await addProduct(business);
  const customer = await addCustomer(business);
  await business.admin.post('postSale', buildSale(business, [buildLine(product)], {customerId: customer.id}));
}, TEST_TIMEOUT_MS);

afterEach(() => device.stop());

async function startApp(role, size) {
  Dimensions.set({window: {...WINDOW_SIZES[size], scale: 2, fontScale: 1}});
  device = await HeadlessDevice.start(members[role]);
  renderApp(device);
  return screen.findAllByRole('tab');
}

/** A browser shows such text, and a device throws. */
function listTextOutsideText() {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string' && node.type !== 'Text').flatMap(node =>
    node.children.filter(child => typeof child === 'string'),
  );
}

async function expectScreenToRender(name) {
  // Each failed attempt would print whole component trees if the elements themselves were matched.
  await waitFor(() => expect(screen.queryAllByLabelText(common.loading).length).toBe(0));
  const hasCrashed = screen.queryByText(states.crashTitle) !== null;
  expect({name, hasCrashed, bareText: listTextOutsideText()}).toEqual({name, hasCrashed: false, bareText: []});
}

test.each([...ROLES.map(role => [role, 'phone']), ['admin', 'tablet']])(
  'every tab of the %s renders on a %s',
  async (role, size) => {
    for (const tab of await startApp(role, size)) {
      fireEvent.press(tab);
      await expectScreenToRender(tab.props.accessibilityLabel);
    }
  },
  TEST_TIMEOUT_MS,
);

test.each([
  ['admin', 'tablet'],
  ['manager', 'phone'],
  ['cashier', 'phone'],
])(
  'every More sheet of the %s renders on a %s',
  async (role, size) => {
    await startApp(role, size);
    fireEvent.press(screen.getByRole('tab', {name: 'More'}));
    await screen.findByText(more.items.SyncQueue.detail);
    for (const {title, detail} of Object.values(more.items).filter(item => screen.queryByText(item.detail))) {
      fireEvent.press(await screen.findByText(detail));
      await screen.findByLabelText(common.back);
      await expectScreenToRender(title);
      fireEvent.press(screen.getByLabelText(common.back));
    }
  },
  TEST_TIMEOUT_MS,
);
