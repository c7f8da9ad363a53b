export {checkColumns, matchColumns, type ColumnMapping, type ImportColumn} from './columns';
export {describeImportIssues, ImportFileError, type ImportIssue} from './errors';
export {
  getStockHeader,
  IMPORT_HEADERS,
  IMPORT_TYPES,
  listImportFields,
  type ImportField,
  type ImportType,
} from './fields';
export {ImportRun, type ImportRequest} from './ImportRun';
export {planImport, type ImportPlan, type ImportTotals, type PlannedRow} from './plan';
export {IMPORT_COLLECTIONS, type ExistingRecords, type ImportOptions, type ImportRowStatus} from './planning';
export {checkImportFileSize, getCellText, readImportFile, type ImportSheet} from './readFile';
export {findImportTable, type ImportTable} from './table';
export {createFailedRowsFile, createTemplateFile} from './writeFiles';
