import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {Modal} from 'react-native';
import {createStore} from 'zustand';

import {buildBusiness} from '../../test/support/salesRecords';
import {ServicesContext, SessionContext} from '../hooks/contexts';
import {toListState} from '../hooks/useLists';
import {useOverlays} from '../store/overlays';
import {ExportMenu} from './ExportMenu';

const TABLE = {title: 'Numbers', columns: [{header: 'Value', type: 'number', getValue: value => value}]};

function exportList(list, menuLabel) {
  const services = {printer: {sharePdf: jest.fn()}, files: {shareFile: jest.fn()}};
  useOverlays.setState({toast: null});
  render(
    <ServicesContext value={services}>
      <SessionContext value={{business: buildBusiness(), store: createStore(() => ({}))}}>
        <ExportMenu list={list} table={TABLE} />
      </SessionContext>
    </ServicesContext>,
  );
  fireEvent.press(screen.getByLabelText('Export'));
  const {onDismiss} = screen.UNSAFE_getByType(Modal).props;
  fireEvent.press(screen.getByLabelText(menuLabel));
  act(onDismiss);
  return services;
}

function waitForToast(pattern) {
  return waitFor(() => expect(useOverlays.getState().toast?.message).toMatch(pattern), {timeout: 20_000});
}

test('a list too long for a PDF is refused at the first page past the limit', async () => {
  let pageCount = 0;
  const endlessList = {
    async forEachPage(visit) {
      do {
        pageCount += 1;
      } while (visit(range(1000)));
    },
  };

  const {printer} = exportList(endlessList, 'Share PDF');

  await waitForToast(/^A PDF holds up to 5,000 rows/);
  expect([pageCount, printer.sharePdf.mock.calls]).toEqual([6, []]);
});

test('a list too long for one workbook is shared as a ZIP file, and a toast says so', async () => {
  const {files} = exportList(toListState(range(10_001)), 'Export spreadsheet');

  await waitForToast(/ZIP file/);
  expect(files.shareFile).toHaveBeenCalledWith(expect.objectContaining({mimeType: 'application/zip'}));
});
