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

interface IndexedValues {
  name: string;
  texts: (string | null)[];
  tags?: (string | false | null)[];
}

function getContactValues({
  name,
  phone,
  email,
}: {
  name: string;
  phone: string | null;
  email: string | null;
}): IndexedValues {
  return {name, texts: [email, phone, phone?.replace(/\D/g, '') ?? null]};
}

const INDEXERS: {[Collection in CollectionName]?: (record: Records[Collection]) => IndexedValues} = {
  products({name, sku, barcode, category, active, packs}) {
    const barcodes = [barcode, ...packs.map(pack => pack.barcode)];
    return {
      name,
      texts: [sku, ...barcodes],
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
  const words = getSearchTerms([values.name, ...values.texts]);
  const foldedName = foldText(values.name);
  return {
    sortKey: [foldedName, ...words.filter(word => !foldedName.includes(word))].join('\n'),
    terms: [...new Set([tags.all, ...exactTerms, ...words])],
  };
}
