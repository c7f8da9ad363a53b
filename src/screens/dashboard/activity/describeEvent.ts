import type {AuditChange, AuditEvent, AuditValue, OperationName, Role} from '@cratewell/domain';

import {activity} from '../../../constants/strings/activity';
import {common, formatYesOrNo, roleNames} from '../../../constants/strings/common';
import {operationNames, sync} from '../../../constants/strings/shell';
import type {Formatter} from '../../../format/Formatter';
import type {LabelledValue} from '../../../format/LabelledValue';

export interface ActivityContext {
  format: Formatter;
  getMemberName(userId: string): string;
  getPriceListName(priceListId: string): string;
}

export interface EventDescription {
  title: string;
  /** Each change with its values before and after, then the manager and the reason. */
  facts: LabelledValue[];
}

type FormatValue = (value: NonNullable<AuditValue>, context: ActivityContext) => string;

const formatMoney: FormatValue = (value, {format}) => format.formatMoney(Number(value));
const formatPercent: FormatValue = (value, {format}) => format.formatPercent(Number(value));
const formatBoolean: FormatValue = value => formatYesOrNo(Boolean(value));
const formatText: FormatValue = value => String(value);

const VALUE_FORMATS: Record<keyof typeof activity.fields, FormatValue> = {
  salePrice: formatMoney,
  taxRateBp: formatPercent,
  discountBp: formatPercent,
  avgCost: formatMoney,
  creditLimit: formatMoney,
  paymentTermsDays: value => activity.dayCount(Number(value)),
  priceListId: (value, {getPriceListName}) => getPriceListName(String(value)),
  taxExempt: formatBoolean,
  balance: formatMoney,
  role: value => roleNames[value as Role],
  active: formatBoolean,
  name: formatText,
  currency: formatText,
  timeZone: formatText,
  taxId: formatText,
  invoicePrefix: formatText,
  defaultTaxRateBp: formatPercent,
  maxCashierDiscountBp: formatPercent,
};

function isFixedField(field: string): field is keyof typeof VALUE_FORMATS {
  return field in VALUE_FORMATS;
}

/** Besides the fixed fields, there are `packs.NAME`, `taxRates.NAME` and `priceBreaks.UNIT.MIN_QTY`. */
function resolveField(field: string, format: Formatter): {label: string; formatValue: FormatValue} {
  if (isFixedField(field)) {
    return {label: activity.fields[field], formatValue: VALUE_FORMATS[field]};
  }
  const [group, ...nameParts] = field.split('.');
  const name = nameParts.join('.');
  switch (group) {
    case 'packs':
      return {label: activity.packPrice(name), formatValue: formatMoney};
    case 'taxRates':
      return {label: activity.namedTaxRate(name), formatValue: formatPercent};
    case 'priceBreaks': {
      const [, unit = name, minQty] = /^(.+?)\.(\d+(?:\.\d+)?)$/.exec(name) ?? [];
      return {label: activity.breakPrice(unit, format.formatQty(Number(minQty))), formatValue: formatMoney};
    }
    default:
      return {label: activity.otherField, formatValue: formatText};
  }
}

function describeChange({field, before, after}: AuditChange, context: ActivityContext): LabelledValue {
  const {label, formatValue} = resolveField(field, context.format);
  const describeValue = (value: AuditValue): string => (value === null ? common.none : formatValue(value, context));
  return {label, value: activity.change(describeValue(before), describeValue(after))};
}

function describeTitle({type, op, subjectId, subjectName, changes}: AuditEvent): string {
  if (changes.some(change => change.field === 'role' && change.before === null)) {
    return activity.invited(subjectName);
  }
  if (op === 'savePriceList') {
    return activity.changedPriceList(subjectName);
  }
  if (op === 'reverseSupplierPayment') {
    return activity.reversedSupplierPayment(subjectName);
  }
  // The server names a subject that has no number by its id.
  const operationName = operationNames[op as OperationName] ?? sync.otherChange;
  return activity.titles[type](subjectName === subjectId ? activity.unnumberedSubject(operationName) : subjectName);
}

export function describeEvent(event: AuditEvent, context: ActivityContext): EventDescription {
  const {type, userId, managerId, changes, reason} = event;
  const facts = changes.map(change => describeChange(change, context));
  if (managerId !== null && managerId !== userId) {
    const label = type === 'override' ? activity.approvedBy : activity.sentBy;
    facts.push({label, value: context.getMemberName(managerId)});
  }
  if (reason !== null) {
    facts.push({label: activity.reason, value: reason});
  }
  return {title: describeTitle(event), facts};
}
