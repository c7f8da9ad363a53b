import {createViolation, RefusalError, type Violation} from '../errors';
import type {Product} from '../inventory/records';
import {checkStock} from '../inventory/stock';
import {applyRateBp} from '../money';
import {sumUnitsByProduct} from '../quantity';
import type {Customer, SalesDoc, SalesLine} from '../sales/records';
import {getProduct} from '../sales/salesDocs';
import {calculateGrossAmount} from '../sales/totals';
import {getPriceQuote, getTaxRateBp, type CustomerPricing} from '../wholesale/pricing';

// The device runs these checks on its cached figures, and the server runs them again in the transaction.

/** Checks the units of each product, summed over its lines, against `getAvailableQty`. */
export function checkLineStock(
  lines: readonly {productId: string; qty: number; unitCount: number}[],
  productsById: ReadonlyMap<string, Product>,
  getAvailableQty: (productId: string) => number,
): Violation[] {
  return [...sumUnitsByProduct(lines)].flatMap(([productId, units]) =>
    checkStock(getProduct(productsById, productId), units, getAvailableQty(productId)),
  );
}

/** Returns a violation when a held sale has already been sold, held again or discarded. */
export function checkHeldSale({id, status}: Pick<SalesDoc, 'id' | 'status'>): Violation[] {
  if (status === 'held') {
    return [];
  }
  const message = `salesDocs/${id} has status ${status}, expected held.`;
  return [{flag: 'duplicateHeldSale', error: new RefusalError('invalidStatus', message, {recordId: id})}];
}

export function checkCreditLimit(
  customer: Pick<Customer, 'id' | 'name' | 'balance' | 'creditLimit'>,
  accountAmount: number,
): Violation[] {
  const excessAmount = customer.balance + accountAmount - customer.creditLimit;
  if (accountAmount === 0 || excessAmount <= 0) {
    return [];
  }
  const message = `Customer ${customer.id}: balance ${customer.balance} plus ${accountAmount} exceeds creditLimit ${customer.creditLimit}.`;
  return [createViolation('creditLimitExceeded', message, {recordId: customer.id, name: customer.name, excessAmount})];
}

/** Checks the prices, tax rates and discounts that a cashier may charge without an override. */
export function checkCashierPrices(
  lines: readonly SalesLine[],
  productsById: ReadonlyMap<string, Product>,
  pricing: CustomerPricing,
  maxDiscountBp: number,
): Violation[] {
  return lines.flatMap((line, lineIndex) => {
    const product = getProduct(productsById, line.productId);
    const currentPrice = getPriceQuote(product, line, pricing).unitPrice;
    const currentTaxRateBp = getTaxRateBp(product, pricing);
    const values = {lineIndex, recordId: product.id, name: product.name};
    const violations: Violation[] = [];
    if (line.unitPrice !== currentPrice || line.taxRateBp !== currentTaxRateBp) {
      const message = `lines.${lineIndex}: expected unitPrice ${currentPrice} and taxRateBp ${currentTaxRateBp}, received ${line.unitPrice} and ${line.taxRateBp}.`;
      violations.push(createViolation('priceChanged', message, {...values, currentPrice}));
    }
    if (line.discount > 0 && line.discount > applyRateBp(calculateGrossAmount(line), maxDiscountBp)) {
      const message = `lines.${lineIndex}: discount ${line.discount} exceeds maxCashierDiscountBp ${maxDiscountBp}.`;
      violations.push(createViolation('discountLimitExceeded', message, {...values, maxDiscountBp}));
    }
    return violations;
  });
}
