import {range} from 'es-toolkit';

import {dashboard} from '../../constants/strings/dashboard';
import type {Formatter} from '../../format/Formatter';

const MAX_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
/** The span of the axis, in major units, when every value is 0. */
const EMPTY_SPAN = 100;

export interface ChartScale {
  step: number;
  sectionsAboveZero: number;
  sectionsBelowZero: number;
}

/** Returns a round step and the sections that cover `values`. A day of returns has negative revenue. */
export function calculateScale(values: readonly number[]): ChartScale {
  const minValue = Math.min(0, ...values);
  const maxValue = values.some(value => value !== 0) ? Math.max(0, ...values) : EMPTY_SPAN;
  const minStep = Math.max((maxValue - minValue) / MAX_SECTION_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find(multiplier => multiplier * magnitude >= minStep) ?? 10);
  return {
    step,
    sectionsAboveZero: Math.max(Math.ceil(maxValue / step), 1),
    sectionsBelowZero: Math.ceil(Math.abs(minValue) / step),
  };
}

/** Abbreviates major units, as in "$2.5k". `Intl` on Hermes has no compact notation. */
export function formatAxisValue(value: number, format: Formatter): string {
  if (value === 0) {
    return format.formatQty(0);
  }
  const suffixes = dashboard.magnitudeSuffixes;
  const exponent = Math.min(Math.floor(Math.log10(Math.abs(value)) / 3), suffixes.length - 1);
  const digits = format.formatQty(Math.abs(value) / 1000 ** exponent);
  return `${value < 0 ? '−' : ''}${format.currencySymbol}${digits}${suffixes[exponent]}`;
}

/** Returns the evenly spaced indexes of at most `maxLabelCount` bars, starting with the first. */
export function listLabelledIndexes(barCount: number, maxLabelCount: number): number[] {
  return range(0, barCount, Math.ceil(barCount / Math.max(maxLabelCount, 1)));
}
