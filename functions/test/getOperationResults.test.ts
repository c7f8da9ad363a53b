import {addProduct, buildLine, buildSale, EmulatorBusiness} from '../../test/support/fixtures';

let business;
let saleResult;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  const sale = buildSale(business, [buildLine(await addProduct(business))]);
  saleResult = await business.admin.post('postSale', sale, {clientOpId: 'posted'});
});

async function getResults(member) {
  return (await member.call('getOperationResults', {clientOpIds: ['posted', 'unknown']})).results;
}

test('a role that may post the operation gets its document', async () => {
  expect(await getResults(await business.addMember('cashier'))).toEqual([
    {clientOpId: 'posted', changeSeq: saleResult.changeSeq, id: saleResult.id, number: 'INV-000001'},
  ]);
});

test('another role gets only its changeSeq', async () => {
  expect(await getResults(await business.addMember('purchaser'))).toEqual([
    {clientOpId: 'posted', changeSeq: saleResult.changeSeq},
  ]);
});

test('a member of another business gets no result', async () => {
  expect(await getResults((await EmulatorBusiness.create()).admin)).toEqual([]);
});
