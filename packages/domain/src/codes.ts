/** Returns the form in which SKUs are compared. */
export function normalizeSku(sku: string): string {
  return sku.trim().normalize('NFC').toLowerCase();
}

/** Returns the form in which barcodes are compared. Numeric codes of 8 to 14 digits are padded to GTIN-14. */
export function normalizeBarcode(barcode: string): string {
  const trimmedBarcode = barcode.trim();
  return /^\d{8,14}$/.test(trimmedBarcode) ? trimmedBarcode.padStart(14, '0') : trimmedBarcode;
}

export function formatDocumentNumber(prefix: string, sequenceNumber: number): string {
  return prefix + String(sequenceNumber).padStart(6, '0');
}

/** Returns the short reference that identifies a document before it has a number, such as `7F3A-91C2`. */
export function getShortReference(id: string): string {
  const characters = id.replace(/-/g, '').toUpperCase().slice(-8).padStart(8, '0');
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}
