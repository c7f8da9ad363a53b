import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {exporting} from '../constants/strings/common';
import {colors} from '../constants/theme';
import {buildSpreadsheet, renderTableDocument, type ExportTable} from '../documents/tableExport';
import {useServices, useSession} from '../hooks/contexts';
import {useAction} from '../hooks/useAction';
import type {ListState} from '../hooks/useLists';
import {useFormat} from '../hooks/useSessionState';
import {showToast} from '../store/overlays';
import {ActionMenu, type MenuItem} from './ActionMenu';
import {AppText} from './AppText';
import type {IconButtonProps} from './IconButton';
import {Row} from './Stack';

const MAX_PDF_ROW_COUNT = 5000;

type ExportTarget = 'spreadsheet' | 'sharePdf' | 'print';

interface ExportMenuProps<Item> {
  list: Pick<ListState<Item>, 'loadAll'>;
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

  async function exportRows(target: ExportTarget): Promise<void> {
    setProgress(exporting.progress(0));
    const rows = await list.loadAll(rowCount => setProgress(exporting.progress(rowCount)));
    if (target === 'spreadsheet') {
      const showProgress = (rowCount: number): void => setProgress(exporting.writing(rowCount, rows.length));
      await files.shareFile(await buildSpreadsheet(table, rows, format, showProgress));
    } else if (rows.length > MAX_PDF_ROW_COUNT) {
      showToast(exporting.tooLongForPdf(MAX_PDF_ROW_COUNT));
    } else {
      await printer[target](renderTableDocument(table, rows, session.business, format));
    }
  }

  const exportAction = useAction(exporting.action, (target: ExportTarget) =>
    exportRows(target).finally(() => setProgress(null)),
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
