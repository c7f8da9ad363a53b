import {identity} from 'es-toolkit';
import {z} from 'zod';

import {RefusalError} from './errors';
import {
  MAX_DOCUMENT_LINES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PACK_UNIT_COUNT,
  MAX_QTY,
  MAX_TOTAL,
  MAX_UNIT_PRICE,
} from './limits';
import {BASIS_POINTS} from './money';
import {roundQty} from './quantity';

const MAX_REPORTED_ISSUES = 20;

/** Firestore stores UTF-8, which cannot encode an unpaired surrogate. */
const WELL_FORMED_TEXT = /^(?:[^\ud800-\udfff]|[\ud800-\udbff][\udc00-\udfff])*$/;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, {abort: true}).regex(WELL_FORMED_TEXT, 'must be well-formed Unicode');
}

/** Whether no two of `items` have the same key. */
export function areDistinct<Item>(items: readonly Item[], getKey: (item: Item) => unknown = identity): boolean {
  return new Set(items.map(getKey)).size === items.length;
}

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, 'must be 1 to 64 letters, digits or hyphens');
export const userIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'must be a user id');
export const versionSchema = z.int().min(0);
/** Names a record at the version that the user saw. */
export const recordVersionSchema = z.strictObject({id: idSchema, version: versionSchema});
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const dateSchema = z.iso.date();
/** Normalized to millisecond precision so that timestamps compare as strings. */
export const timestampSchema = z.iso.datetime().transform(value => new Date(value).toISOString());
export const priceSchema = z.int().min(0).max(MAX_UNIT_PRICE);
export const amountSchema = z.int().min(0).max(MAX_TOTAL);
export const positiveAmountSchema = z.int().min(1).max(MAX_TOTAL);
export const rateBpSchema = z.int().min(0).max(BASIS_POINTS);
export const signedQtySchema = z
  .number()
  .min(-MAX_QTY)
  .max(MAX_QTY)
  .refine(qty => roundQty(qty) === qty, 'must have at most 3 decimals');
export const nonNegativeQtySchema = signedQtySchema.min(0);
export const qtySchema = signedQtySchema.positive();
export const unitCountSchema = z.int().min(1).max(MAX_PACK_UNIT_COUNT);
export const overrideSchema = z.strictObject({reason: nameSchema});
export const paymentTermsDaysSchema = z.int().min(0).max(365);
export const paymentMethodSchema = z.enum(['cash', 'card', 'bank']);

/** Optional text. Omitted keeps the stored value; null and the empty string clear it. */
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH)
  .transform(text => text || null)
  .nullish();
export const optionalNoteSchema = noteSchema.transform(text => text || null).nullish();
export const optionalEmailSchema = z
  .string()
  .trim()
  .transform(text => text || null)
  .pipe(z.email().max(254).nullable())
  .nullish();

/** An array whose length is checked before its items, so an oversized one is refused quickly. */
export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  minLength: number,
  maxLength: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z
    .custom<z.input<Item>[]>(
      value => !Array.isArray(value) || value.length <= maxLength,
      `must have at most ${maxLength} items`,
    )
    .pipe(z.array(itemSchema).min(minLength));
}

export function createLinesSchema<Line extends z.ZodType>(
  lineSchema: Line,
): z.ZodType<z.output<Line>[], z.input<Line>[]> {
  return createListSchema(lineSchema, 1, MAX_DOCUMENT_LINES);
}

/** Parses `input`, or throws a `validation` refusal with `fieldErrors`. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors: Record<string, string[]> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    (fieldErrors[issue.path.join('.') || 'payload'] ??= []).push(issue.message.slice(0, MAX_NAME_LENGTH));
  }
  const summary = Object.entries(fieldErrors).map(([path, messages]) => `${path}: ${messages.join(', ')}`);
  throw new RefusalError('validation', summary.join('; '), {fieldErrors});
}
