import {buildSale} from '../../../test/support/fixtures';

/** Posts a sale as `member`, and returns its stored invoice. */
export async function postSaleAs(business, member, lines, fields, options) {
  const {id} = await member.post('postSale', buildSale(business, lines, fields), options);
  return business.getRecord('salesDocs', id);
}
