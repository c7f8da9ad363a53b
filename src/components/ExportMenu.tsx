import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {exporting} from '../constants/strings/common';
import {colors} from '../constants/theme';
import {MAX_WORKBOOK_ROW_COUNT, SpreadsheetWriter} from '../documents/spreadsheet';
import {renderTableDocument, type ExportTable} from '../documents/tableExport';
import {useServices, useSession} from '../hooks/contexts';
import {useAction} from '../hooks/useAction';
import type {ListState} from '../hooks/useLists';
import {useFormat} from '../hooks/useSessionState';
import type {PrintService} from '../services/types';
import {showToast} from '../store/overlays';
import {ActionMenu, type MenuItem} from './ActionMenu';
import {AppText} from './AppText';
import type {IconButtonProps} from './IconButton';
import {Row} from './Stack';

const MAX_PDF_ROW_COUNT = 5000;
const MAX_SPREADSHEET_ROW_COUNT = 200_000;

interface ExportMenuProps<Item> {
  list: Pick<ListState<Item>, 'forEachPage'>;
  table: ExportTable<Item>;
  /** The screen's other menu items, shown first. */
  items?: readonly (MenuItem | false)[];
  variant?: IconButtonProps['variant'];
}

/** The one export menu: every row that matches the filter, as a spreadsheet, a PDF or a printout. */
export function ExportMenu<Item>({list, table, items = [], variant}: ExportMenuProps<Item>): ReactElement {
  const {files, printer} = useServices();
  const session = useSession();
  const format = useFormat();
  const [progress, setProgress] = useState<string | null>(null);

  /** Resolves to false, and reads no further, once the list exceeds `maxRowCount`. */
  async function readRows(maxRowCount: number, addRows: (rows: readonly Item[]) => void): Promise<boolean> {
    let rowCount = 0;
    setProgress(exporting.progress(rowCount));
    await list.forEachPage(rows => {
      rowCount += rows.length;
      if (rowCount > maxRowCount) {
        return false;
      }
      addRows(rows);
      setProgress(exporting.progress(rowCount));
      return true;
    });
    return rowCount <= maxRowCount;
  }

  async function exportSpreadsheet(): Promise<void> {
    const writer = new SpreadsheetWriter(table, format);
    if (!(await readRows(MAX_SPREADSHEET_ROW_COUNT, rows => writer.addRows(rows)))) {
      showToast(exporting.tooLongForSpreadsheet(MAX_SPREADSHEET_ROW_COUNT));
      return;
    }
    if (writer.isSplit) {
      showToast(exporting.splitIntoParts(MAX_WORKBOOK_ROW_COUNT));
    }
    await files.shareFile(writer.finish());
  }

  async function exportDocument(target: keyof PrintService): Promise<void> {
    const allRows: Item[] = [];
    if (!(await readRows(MAX_PDF_ROW_COUNT, rows => allRows.push(...rows)))) {
      showToast(exporting.tooLongForPdf(MAX_PDF_ROW_COUNT));
      return;
    }
    await printer[target](renderTableDocument(table, allRows, session.business, format));
  }

  const exportAction = useAction(exporting.action, (target: 'spreadsheet' | keyof PrintService) =>
    (target === 'spreadsheet' ? exportSpreadsheet() : exportDocument(target)).finally(() => setProgress(null)),
  );
  const hasOtherItems = items.some(Boolean);
  const color = variant === 'header' ? 'onPrimary' : 'primary';
  return (
    <Row>
      {progress !== null && (
        <Row role="progressbar" aria-label={progress} style={styles.progress}>
          <ActivityIndicator size={16} color={colors[color]} />
          <AppText size="caption" color={color} numberOfLines={2} style={styles.progressText}>
            {progress}
          </AppText>
        </Row>
      )}
      <ActionMenu
        variant={variant}
        icon={hasOtherItems ? undefined : 'tray-arrow-up'}
        label={hasOtherItems ? undefined : exporting.export}
        items={[
          ...items,
          {label: exporting.spreadsheet, icon: 'file-table-outline', onPress: () => exportAction.run('spreadsheet')},
          {label: exporting.sharePdf, icon: 'share-variant-outline', onPress: () => exportAction.run('sharePdf')},
          {label: exporting.print, icon: 'printer-outline', onPress: () => exportAction.run('print')},
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: {maxWidth: 124},
  progressText: {flexShrink: 1},
});
