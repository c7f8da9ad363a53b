import fc from 'fast-check';

import {qtySchema} from '../schemas';
import {parseScanCommand} from './scanCommand';

test.each([
  ['4006381333931', '.', {qty: 1, code: '4006381333931'}],
  ['12*OIL-5', '.', {qty: 12, code: 'OIL-5'}],
  [' 1,5 * OIL-5 ', ',', {qty: 1.5, code: 'OIL-5'}],
  ['A*B', '.', {qty: 1, code: 'A*B'}],
  ['0*OIL-5', '.', {qty: null, code: 'OIL-5'}],
  ['1.2345*OIL-5', '.', {qty: null, code: 'OIL-5'}],
  ['10000000*OIL-5', '.', {qty: null, code: 'OIL-5'}],
])('%j with the separator %j', (text, separator, expectedCommand) => {
  expect(parseScanCommand(text, separator)).toEqual(expectedCommand);
});

test('any text gives a quantity that the server accepts, or none', () => {
  const textArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(...'0123456789.,*- ea')}),
  );
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom('.', ','), (text, separator) => {
      expect(qtySchema.nullable().safeParse(parseScanCommand(text, separator).qty).success).toBe(true);
    }),
    {seed: 1, numRuns: 5000},
  );
});
