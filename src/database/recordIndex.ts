import {
  foldText,
  getSearchTerms,
  normalizeBarcode,
  normalizeSku,
  type CollectionName,
  type Records,
} from '@cratewell/domain';

/** Terms that match exactly. They start with `#`, which no search word does. */
export const tags = {
  all: '#all',
  active: '#active',
  category: (category: string): string => `#category:${category}`,
  barcode: (barcode: string): string => `#barcode:${normalizeBarcode(barcode)}`,
  sku: (sku: string): string => `#sku:${normalizeSku(sku)}`,
};

/** Thai. Every script that is written without spaces starts here or later. */
const FIRST_UNSPACED_CHARACTER = '\u0e00';

interface IndexedValues {
  name: string;
  texts: (string | null)[];
  tags?: (string | false | null)[];
}

type Contact = Records['customers' | 'suppliers'];

/** Returns the texts by which a search finds a customer or a supplier. */
export function listContactTexts({name, phone, email}: Contact): (string | null)[] {
  return [name, email, phone, phone?.replace(/\D/g, '') ?? null];
}

function getContactValues(contact: Contact): IndexedValues {
  return {name: contact.name, texts: listContactTexts(contact)};
}

const INDEXERS: {[Collection in CollectionName]?: (record: Records[Collection]) => IndexedValues} = {
  products({name, sku, barcode, category, active, packs}) {
    const barcodes = [barcode, ...packs.map(pack => pack.barcode)];
    return {
      name,
      texts: [name, sku, ...barcodes],
      tags: [
        active && tags.active,
        category && tags.category(category),
        tags.sku(sku),
        ...barcodes.map(code => code && tags.barcode(code)),
      ],
    };
  },
  customers: getContactValues,
  suppliers: getContactValues,
};

/** True when a sort key has `word` at its start or after a space or a line break. Any other word can be anywhere in it. */
export function isDelimitedInSortKey(word: string): boolean {
  return word < FIRST_UNSPACED_CHARACTER;
}

/**
 * Returns how a record sorts and which terms find it. `sortKey` starts with the name and contains every search word,
 * so a search can reject an index entry without reading its record. Changing either value needs a migration.
 */
export function getIndexEntry<Collection extends CollectionName>(
  collection: Collection,
  record: Records[Collection],
): {sortKey: string; terms: string[]} {
  const values = INDEXERS[collection]?.(record);
  if (!values) {
    return {sortKey: '', terms: []};
  }
  const exactTerms = (values.tags ?? []).filter((tag): tag is string => Boolean(tag));
  const words = getSearchTerms(values.texts);
  const foldedName = foldText(values.name);
  const missingWords = words.filter(word => !` ${foldedName}`.includes(isDelimitedInSortKey(word) ? ` ${word}` : word));
  return {
    sortKey: [foldedName, ...missingWords].join('\n'),
    terms: [...new Set([tags.all, ...exactTerms, ...words])],
  };
}
