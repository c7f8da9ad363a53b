import type {PaymentMethod, Role} from '@cratewell/domain';

/** Returns "1 line" or "1,200 lines". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatYesOrNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export const common = {
  appName: 'Cratewell',
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  clearSearch: 'Clear search',
  close: 'Close',
  dismiss: 'Dismiss',
  selected: 'Selected',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  moreActions: 'More actions',
  none: 'None',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  search: 'Search',
  searchOrType: 'Search or type a new one',
  showMore: 'Show more',
  showPrevious: 'Show previous',
  choose: 'Choose',
  chooseDate: 'Choose a date',
  today: 'Today',
  yesterday: 'Yesterday',
  subtotal: 'Subtotal',
  tax: 'Tax',
  total: 'Total',
  emptyValue: '–',
  walkInCustomer: 'Walk-in customer',
  pendingNumber: 'Pending number',
  waitingToSync: 'Waiting to sync',
  unknownMember: 'Former member',
  optional: (label: string): string => `${label} (optional)`,
  decrease: (name: string): string => `One less ${name}`,
  increase: (name: string): string => `One more ${name}`,
  quantityOf: (name: string): string => `Quantity of ${name}`,
  useTypedText: (text: string): string => `Use “${text}”`,
};

export const roleNames: Record<Role, string> = {
  admin: 'Admin',
  manager: 'Manager',
  cashier: 'Cashier',
  clerk: 'Warehouse clerk',
  purchaser: 'Purchaser',
};

export const paymentMethodNames: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  account: 'On account',
  bank: 'Bank transfer',
};

export const states = {
  noResultsTitle: 'Nothing matches',
  noResultsMessage: 'Check the spelling or remove a filter.',
  loadFailedTitle: 'Couldn’t load this',
  offlineTitle: 'You’re offline',
  unreachableTitle: 'The server isn’t answering',
  offlineMessage: 'This isn’t on the device yet. Connect and try again.',
  cachedNotice: 'Offline. Showing what this device has already seen.',
  notFoundTitle: 'Not found',
  notFoundMessage: 'It may not have been saved yet.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your sales and waiting changes are safe on this device.',
  startFailedTitle: 'Cratewell can’t start',
  tryAgain: 'Try again',
  typeFirstChoice: 'Type to add the first one',
};

export const editing = {
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered has not been saved.',
  keepEditing: 'Keep editing',
  conflictToast: 'Someone else changed this. You now see their version.',
  conflictMessage: (changeCount: number): string =>
    `Someone else saved first. Your ${formatCount(changeCount, 'change')} can be applied on top.`,
  reapply: 'Apply my changes',
  checkFields: 'Check the fields marked in red.',
  restored: 'Kept from when the app closed.',
  startAgain: 'Start again',
  draftNotStored: 'Couldn’t keep this on the device. It is lost if the app closes.',
};

export const scanning = {
  camera: 'Scan with the camera',
  cameraTitle: 'Scan a barcode',
  cameraHint: 'Hold the barcode inside the frame.',
  permissionDeniedTitle: 'Camera access is off',
  permissionDeniedMessage: 'Allow the camera in Settings, or type the code.',
  openSettings: 'Open Settings',
  noCameraTitle: 'No camera found',
  noCameraMessage: 'Use a barcode scanner, or type the code.',
  unknownCode: (code: string): string => `No product for code ${code}`,
};

export const exporting = {
  export: 'Export',
  action: 'export the list',
  spreadsheet: 'Export spreadsheet',
  sharePdf: 'Share PDF',
  sharePdfAction: 'share the PDF',
  print: 'Print',
  printAction: 'print',
  matching: (searchText: string): string => `matching “${searchText}”`,
  progress: (rowCount: number): string => `${formatCount(rowCount, 'row')} so far`,
  splitIntoParts: (partRowCount: number): string =>
    `This list is long, so it comes as a ZIP file of spreadsheets with ${formatCount(partRowCount, 'row')} each.`,
  tooLongForSpreadsheet: (maxRowCount: number): string =>
    `An export holds up to ${formatCount(maxRowCount, 'row')}. Narrow the list and export it in parts.`,
  tooLongForPdf: (maxRowCount: number): string =>
    `A PDF holds up to ${formatCount(maxRowCount, 'row')}. Narrow the list or export a spreadsheet.`,
};

export const dateRanges = {
  title: 'Choose dates',
  from: 'From',
  to: 'To',
  reversed: 'Choose a day on or after the first one',
  tooLong: (maxDayCount: number): string => `Choose at most ${formatCount(maxDayCount, 'day')}`,
};

export const contacts = {
  call: (phone: string): string => `Call ${phone}`,
  noPhoneApp: 'This device can’t make calls.',
  email: (email: string): string => `Email ${email}`,
  noMailApp: 'This device has no mail app.',
};
