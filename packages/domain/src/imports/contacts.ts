import {foldText} from '../search';
import {hashText} from './planning';
import type {RowReader} from './RowReader';
import {parseCodeCell, parseTextCell} from './values';

const ADDRESS_FIELDS = ['address', 'address2', 'city', 'region', 'postalCode', 'country'] as const;

/** What customers and suppliers have in common. */
export interface ContactValues {
  name: string;
  phone?: string | null;
  email?: string | null;
  address?: string | null;
}

type ContactRecord = ContactValues & {id: string; balance: number};

export function readContactValues(row: RowReader): ContactValues {
  const joinCells = (fields: readonly Parameters<RowReader['read']>[0][], separator: string): string =>
    fields.flatMap(field => row.read(field, parseTextCell) ?? []).join(separator);
  // The account belongs to the company; a name beside it is the contact person's.
  const name = joinCells(['company'], '') || joinCells(['name'], '') || joinCells(['firstName', 'lastName'], ' ');
  if (!/[\p{L}\p{N}]/u.test(name) && row.errors.length === 0) {
    row.addError('missingValue', 'name', 'The name is missing.');
  }
  return {
    name,
    phone: row.read('phone', parseCodeCell),
    email: row.read('email', parseTextCell),
    address: joinCells(ADDRESS_FIELDS, ', ') || undefined,
  };
}

function getKeys({name, email, phone}: ContactValues): {name: string; email: string; phone: string} {
  return {
    name: foldText(name).replace(/\s+/g, ' '),
    email: email?.toLowerCase() ?? '',
    phone: phone?.replace(/\D/g, '') ?? '',
  };
}

/** Of the records that share a row's name, returns those that the row can mean. */
function listCandidates<Contact extends ContactRecord>(records: readonly Contact[], values: ContactValues): Contact[] {
  const {email, phone} = getKeys(values);
  const keyedRecords = records.map(record => ({record, ...getKeys(record)}));
  const groups = [
    keyedRecords.filter(keys => keys.email === email && keys.phone === phone),
    keyedRecords.filter(keys => (email && keys.email === email) || (phone && keys.phone === phone)),
    // A record with another email address is another person. Another phone number alone is an update.
    keyedRecords.filter(keys => !email || !keys.email),
  ];
  return groups.find(group => group.length > 0)?.map(({record}) => record) ?? [];
}

/** True when a row shares only its name with `record`, and its other values suggest a separate account. */
function isPossibleNamesake(
  record: ContactRecord,
  values: ContactValues,
  accountCode: string,
  openingBalance: number,
): boolean {
  const {email, phone} = getKeys(values);
  const recordKeys = getKeys(record);
  if ((email && email === recordKeys.email) || (phone && phone === recordKeys.phone)) {
    return false;
  }
  const hasOtherPhone = phone !== '' && recordKeys.phone !== '';
  const hasOtherBalance = openingBalance !== 0 && openingBalance !== record.balance;
  return accountCode ? hasOtherPhone || hasOtherBalance : hasOtherPhone && openingBalance !== 0;
}

/**
 * Returns a function that finds the record of a row, or else the id to create it with. That id is
 * derived from the row, so the server refuses a second copy even when `records` is out of date.
 */
export function createContactMatcher<Contact extends ContactRecord>(
  records: readonly Contact[],
): (row: RowReader, values: ContactValues, openingBalance?: number) => {id: string; current: Contact | undefined} {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const recordsByName = new Map<string, Contact[]>();
  for (const record of records) {
    const {name} = getKeys(record);
    recordsByName.set(name, [...(recordsByName.get(name) ?? []), record]);
  }

  /** The derived id of the first row that matched each record. A row with another one is another person. */
  const claimsByRecordId = new Map<string, string>();

  return (row, values, openingBalance = 0) => {
    const {name, email, phone} = getKeys(values);
    const recordId = row.getText('recordId');
    const accountCode = row.getText('accountCode');
    const derivedId = `import-${hashText([name, email, phone, accountCode, recordId].join('\n'))}`;
    const recordWithId = recordsById.get(recordId) ?? recordsById.get(derivedId);
    const sameNameRecords = (recordsByName.get(name) ?? []).filter(
      ({id}) => (claimsByRecordId.get(id) ?? derivedId) === derivedId,
    );
    const candidates = recordWithId ? [recordWithId] : listCandidates(sameNameRecords, values);
    const [current] = candidates;
    if (candidates.length > 1) {
      const message = `${candidates.length} existing records have this name. Add the email address or phone number of the one you mean.`;
      row.addError('ambiguousRecord', 'name', message);
    } else if (current && !recordWithId && isPossibleNamesake(current, values, accountCode, openingBalance)) {
      const message = `${current.name} already exists with another phone number or balance. If this is someone else, add something to the name that tells them apart. If not, give the row and the existing record the same phone number.`;
      row.addError('ambiguousRecord', 'name', message);
    } else if (current) {
      claimsByRecordId.set(current.id, derivedId);
    }
    return {id: current?.id ?? derivedId, current};
  };
}
