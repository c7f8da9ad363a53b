import {addCustomer, addProduct, buildLine, buildSale, EmulatorBusiness} from '../../test/support/fixtures';
import {expect, test} from '../support/app';

const CUSTOMER_NAME = 'Wolfeschlegelsteinhausenbergerdorff Hotels and Conference Catering International Limited';
const PRODUCT_NAMES = [
  'Stainless steel combination steam oven with twenty trays, automatic cleaning and core probe',
  'Холодильная камера промышленная низкотемпературная с распашной дверью и моноблоком',
  'Επαγγελματικό πλυντήριο πιάτων με καπάκι και αντλία αποχέτευσης',
  'فرن حراري كهربائي للمطاعم والفنادق بعشرين صينية من الفولاذ المقاوم للصدأ',
];

async function createBusinessWithLongValues() {
  const business = await EmulatorBusiness.create({
    name: 'Transcontinental Hospitality Equipment and Provisions Wholesale',
    warehouseName: 'Northern regional distribution centre, building 14',
    adminName: 'Maria-Magdalena Papadopoulou-Featherstonehaugh',
  });
  const prices = {salePrice: 12_345_678, avgCost: 8_765_432, taxRateBp: 1500, onHand: 1250};
  const products = await Promise.all(
    PRODUCT_NAMES.map((name, index) => addProduct(business, {...prices, name, sku: `EQUIPMENT-2027-00000${index}`})),
  );
  const customer = await addCustomer(business, {
    name: CUSTOMER_NAME,
    email: 'accounts-payable.central-purchasing@wolfeschlegelsteinhausenbergerdorff.example',
    creditLimit: 5_000_000_000,
  });
  const lines = products.map(product => buildLine(product, {qty: 21}));
  await business.admin.post('postSale', buildSale(business, lines, {method: 'account', customerId: customer.id}));
  return {business, products};
}

test('long names and large amounts', async ({app}) => {
  const {business, products} = await createBusinessWithLongValues();
  await app.signIn(business.admin);
  await app.pressButton('Hide the checklist');
  await app.takeScreenshot('long-dashboard');
  await app.getTab('Inventory').click();
  await app.takeScreenshot('long-inventory');
  await app.getRow(PRODUCT_NAMES[0]).click();
  await app.takeScreenshot('long-product');
  await app.pressButton('Back');
  await app.getTab('Customers').click();
  await app.takeScreenshot('long-customers');
  await app.getRow(CUSTOMER_NAME).click();
  await app.takeScreenshot('long-customer');
  await app.pressButton('Back');
  await app.getTab('Sales').click();
  await app.takeScreenshot('long-sales');
  await app.getRow('INV-000001').click();
  await app.takeScreenshot('long-invoice');
  await app.pressButton('Back');

  await app.openMore('Receivables');
  await app.takeScreenshot('long-receivables');
  await app.pressButton('Back');
  await app.openMore('Reports');
  await app.getRow('Sales by product').click();
  await app.takeScreenshot('long-report');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.getTab('POS').click();
  for (const {sku} of products) {
    await app.scanCode(`3*${sku}`);
  }
  await expect(app.getText(/cart \(4\)/i)).toBeVisible();
  await app.takeScreenshot('long-pos');
  await app.openCart();
  await app.chooseCustomer(CUSTOMER_NAME);
  await app.takeScreenshot('long-cart');
  await app.getButton(/^Charge/).click();
  await app.getField('Cash received').fill('2000000');
  await app.takeScreenshot('long-payment');
  await app.pressButton('Complete sale');
  await expect(app.getText('INV-000002')).toBeVisible();
  await app.takeScreenshot('long-receipt');
});
