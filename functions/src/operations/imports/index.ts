import {importRecords} from './importRecords';

export const IMPORT_HANDLERS = {importRecords};
