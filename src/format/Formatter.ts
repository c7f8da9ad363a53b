import {
  addDaysToDate,
  getBusinessDate,
  getCurrencyDecimals,
  QTY_DECIMALS,
  toMajorUnits,
  type DateRange,
  type DecimalSeparator,
} from '@cratewell/domain';

import {common} from '../constants/strings/common';

/** Formats a business's money, quantities and dates for the device's locale. */
export class Formatter {
  readonly decimalSeparator: DecimalSeparator;
  readonly currencySymbol: string;
  private readonly moneyFormat: Intl.NumberFormat;
  private readonly amountFormat: Intl.NumberFormat;
  private readonly numberFormat: Intl.NumberFormat;
  private readonly dayFormat: Intl.DateTimeFormat;
  private readonly fullDateFormat: Intl.DateTimeFormat;
  private readonly timeFormat: Intl.DateTimeFormat;

  constructor(
    readonly currency: string,
    readonly timeZone: string,
    locale?: string,
  ) {
    const decimals = getCurrencyDecimals(currency);
    this.moneyFormat = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    this.amountFormat = new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    this.numberFormat = new Intl.NumberFormat(locale, {maximumFractionDigits: QTY_DECIMALS});
    this.dayFormat = new Intl.DateTimeFormat(locale, {timeZone: 'UTC', day: 'numeric', month: 'short'});
    this.fullDateFormat = new Intl.DateTimeFormat(locale, {
      timeZone: 'UTC',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    this.timeFormat = new Intl.DateTimeFormat(locale, {timeZone, hour: 'numeric', minute: '2-digit'});
    // Hermes on iOS has no `formatToParts`, so both are read from formatted text.
    this.decimalSeparator = this.numberFormat.format(1.5).includes(',') ? ',' : '.';
    this.currencySymbol = this.moneyFormat
      .format(0)
      .replace(/\p{Nd}(.?\p{Nd})*/u, '')
      .trim();
  }

  formatMoney(amount: number): string {
    return this.moneyFormat.format(toMajorUnits(amount, this.currency)).replace('-', '−');
  }

  /** Formats money without the currency sign. */
  formatAmount(amount: number): string {
    return this.amountFormat.format(toMajorUnits(amount, this.currency));
  }

  /** Formats a quantity or a count. */
  formatQty(qty: number): string {
    return this.numberFormat.format(qty).replace('-', '−');
  }

  formatSignedQty(qty: number): string {
    return qty > 0 ? `+${this.formatQty(qty)}` : this.formatQty(qty);
  }

  formatPercent(rateBp: number): string {
    return `${this.formatQty(rateBp / 100)}%`;
  }

  /** Returns a number as it would be typed: no grouping, and the locale's decimal separator. */
  formatInput(value: number, decimals?: number): string {
    return (decimals === undefined ? String(value) : value.toFixed(decimals)).replace('.', this.decimalSeparator);
  }

  formatMoneyInput(amount: number): string {
    return this.formatInput(toMajorUnits(amount, this.currency), getCurrencyDecimals(this.currency));
  }

  getToday(): string {
    return getBusinessDate(new Date(), this.timeZone);
  }

  /** Formats a `YYYY-MM-DD` date with its year, for documents. */
  formatFullDate(date: string): string {
    return this.fullDateFormat.format(new Date(date));
  }

  /** Formats a `YYYY-MM-DD` date without its year. */
  formatDay(date: string): string {
    return this.dayFormat.format(new Date(date));
  }

  /** Formats a `YYYY-MM-DD` date, without the year when it is the current one. */
  formatDate(date: string): string {
    return date.slice(0, 4) === this.getToday().slice(0, 4) ? this.formatDay(date) : this.formatFullDate(date);
  }

  /** As `formatDate`, with "Today" and "Yesterday". */
  formatRelativeDate(date: string): string {
    const today = this.getToday();
    if (date === today) {
      return common.today;
    }
    return date === addDaysToDate(today, -1) ? common.yesterday : this.formatDate(date);
  }

  formatDateRange({from, to}: DateRange): string {
    return from === to ? this.formatDate(from) : `${this.formatDate(from)} – ${this.formatDate(to)}`;
  }

  formatTime(instant: string): string {
    return this.timeFormat.format(new Date(instant));
  }

  formatDateTime(instant: string): string {
    return `${this.formatDate(getBusinessDate(instant, this.timeZone))}, ${this.formatTime(instant)}`;
  }
}
