import {applyTaxRate, listTaxRates} from './taxRates';

const standard = {name: 'Standard', rateBp: 1500};
const reduced = {name: 'Reduced', rateBp: 500};
const settings = {taxRates: [standard, reduced], defaultTaxRateBp: 1500};

test('lists a rate that only products use after the named ones', () => {
  expect(listTaxRates(settings, [2000, 1500])).toEqual([standard, reduced, {name: null, rateBp: 2000}]);
});

test('lists nothing for a new business', () => {
  expect(listTaxRates({taxRates: [], defaultTaxRateBp: 0}, [])).toEqual([]);
});

test('the default follows its edited rate, which keeps its position', () => {
  expect(applyTaxRate(settings, standard, {name: 'VAT', rateBp: 2000, isDefault: true})).toEqual({
    taxRates: [{name: 'VAT', rateBp: 2000}, reduced],
    defaultTaxRateBp: 2000,
  });
});

test('editing another rate keeps the default', () => {
  expect(applyTaxRate(settings, reduced, {...reduced, rateBp: 700, isDefault: false}).defaultTaxRateBp).toBe(1500);
});

test('switching the default off makes it 0', () => {
  expect(applyTaxRate(settings, standard, {...standard, isDefault: false}).defaultTaxRateBp).toBe(0);
});

test('naming an unnamed rate appends it', () => {
  const {taxRates} = applyTaxRate(settings, {name: null, rateBp: 0}, {name: 'Zero', rateBp: 0, isDefault: false});
  expect(taxRates).toEqual([standard, reduced, {name: 'Zero', rateBp: 0}]);
});
