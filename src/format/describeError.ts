import {RefusalError, type RefusalDetails} from '@cratewell/domain';
import type {z} from 'zod';

import {AccessError, ConnectionError} from '../api/errors';
import {errors, fieldErrors, refusalMessages} from '../constants/strings/errors';
import type {Formatter} from './Formatter';

export function describeRefusal(details: RefusalDetails, format: Formatter): string {
  return refusalMessages[details.reason](details, format);
}

/** Words the cause of a failure for the user. No code, id or field name reaches them. */
export function describeError(error: unknown, format: Formatter): string {
  if (error instanceof RefusalError) {
    return describeRefusal(error.details, format);
  }
  if (error instanceof AccessError) {
    return errors.signInAgain;
  }
  return error instanceof ConnectionError ? errors.noConnection : errors.unexpected;
}

/** Words a schema's issue for the field that holds `value`. A number field holds NaN while its text is not a number. */
export function describeIssue(issue: z.core.$ZodIssue, value: unknown): string {
  if (Number.isNaN(value)) {
    return fieldErrors.invalidNumber;
  }
  if (value === null || value === undefined || (typeof value === 'string' && value.trim() === '')) {
    return fieldErrors.required;
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'array'
        ? fieldErrors.addLine
        : value === 0
          ? fieldErrors.aboveZero
          : fieldErrors.tooSmall;
    case 'too_big':
      return issue.origin === 'string'
        ? fieldErrors.tooLong(Number(issue.maximum))
        : issue.origin === 'array'
          ? fieldErrors.tooMany(Number(issue.maximum))
          : fieldErrors.tooLarge;
    case 'invalid_format':
      return issue.format === 'email' ? fieldErrors.invalidEmail : fieldErrors.invalid;
    default:
      return fieldErrors.invalid;
  }
}

/** Words why `schema` rejects a field's value, or returns undefined when it is valid. */
export function describeValue(schema: z.ZodType, value: unknown): string | undefined {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue && describeIssue(issue, value);
}
