import fc from 'fast-check';

import {PRODUCT_DEFAULTS} from '../inventory/products';
import {buildReorderSuggestion, needsReorder} from './reorder';

const PALLET = {id: 'pallet', name: 'Pallet', unitCount: 480};
const CASE = {id: 'case', name: 'Case', unitCount: 12};
const PRODUCT = {...PRODUCT_DEFAULTS, id: 'oil', packs: [PALLET, CASE]};
const FIGURES = {productId: 'oil', reorderLevel: 20, availableQty: 10, onOrder: 5, unitsSold: 60};

test('a product exactly at its reorder level needs reordering', () => {
  expect(needsReorder({...FIGURES, availableQty: 15})).toBe(true);
});

test('10 available at 2 a day cover 5 days', () => {
  expect(buildReorderSuggestion(PRODUCT, FIGURES, undefined, 30).daysOfCover).toBe(5);
});

test('a product without sales has no days of cover', () => {
  expect(buildReorderSuggestion(PRODUCT, {...FIGURES, unitsSold: 0}, undefined, 30).daysOfCover).toBeNull();
});

test.each([
  ['the smallest pack when it was never ordered', undefined, 'case', 6],
  ['the pack that was last ordered', {packId: 'pallet'}, 'pallet', 1],
  ['units when units were last ordered', {packId: null}, null, 65],
  ['the smallest pack when the last one was removed', {packId: 'crate'}, 'case', 6],
])('a need of 65 units is suggested in %s', (_, lastCost, packId, suggestedQty) => {
  expect(buildReorderSuggestion(PRODUCT, FIGURES, lastCost, 30)).toMatchObject({packId, suggestedQty});
});

test('ordering the suggested quantity always ends the need to reorder', () => {
  const figuresArbitrary = fc
    .record({
      reorderLevel: fc.nat(100),
      availableQty: fc.integer({min: -100, max: 100}),
      onOrder: fc.nat(50),
      unitsSold: fc.nat(500),
    })
    .filter(needsReorder);
  fc.assert(
    fc.property(figuresArbitrary, figures => {
      const {suggestedQty, unitCount} = buildReorderSuggestion(PRODUCT, figures, undefined, 30);
      expect(needsReorder({...figures, onOrder: figures.onOrder + suggestedQty * unitCount})).toBe(false);
    }),
    {seed: 1},
  );
});
