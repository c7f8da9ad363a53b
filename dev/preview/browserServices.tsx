import {toDateString} from '@cratewell/domain';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useState, type ReactElement} from 'react';

import {Button} from '../../src/components/Button';
import {Dialog} from '../../src/components/Dialog';
import {common} from '../../src/constants/strings/common';
import type {CameraScannerProps, DatePickerProps, PrintableDocument, Services} from '../../src/services/types';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), {download: fileName, href: url}).click();
}

function addPageSize({html, width, height}: PrintableDocument): string {
  return html.replace('</head>', `<style>@page { size: ${width}pt ${height}pt; }</style></head>`);
}

function BrowserCameraScanner({onUnavailable}: CameraScannerProps): null {
  useEffect(() => onUnavailable('noCamera'), [onUnavailable]);
  return null;
}

function BrowserDatePicker({label, value, onSelect, onCancel}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(toDateString(value));
  return (
    <Dialog
      title={label}
      onClose={onCancel}
      actions={<Button isFlexible label="OK" isDisabled={date === ''} onPress={() => onSelect(parseISO(date))} />}>
      <input
        type="date"
        aria-label={common.chooseDate}
        value={date}
        onChange={event => setDate(event.target.value)}
        style={{padding: 12, fontSize: 16}}
      />
    </Dialog>
  );
}

/** The browser's stand-ins for the device's capabilities. */
export const browserServices: Omit<Services, 'sqlite'> = {
  network: {
    subscribe(listener) {
      const subscription = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(eventName === 'online'), {signal: subscription.signal});
      }
      // `navigator.onLine` is false on a machine with only loopback, where the emulators are still reachable.
      listener(true);
      return () => subscription.abort();
    },
  },
  printer: {
    async print(printable) {
      const frame = Object.assign(document.createElement('iframe'), {srcdoc: addPageSize(printable), hidden: true});
      frame.onload = () => {
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
      };
      document.body.append(frame);
    },
    // A page cannot write a PDF, so the preview downloads the HTML that a device converts.
    async sharePdf(printable) {
      downloadFile(
        `${printable.fileName}.html`,
        URL.createObjectURL(new Blob([addPageSize(printable)], {type: 'text/html'})),
      );
    },
  },
  files: {
    async shareFile({fileName, mimeType, base64}) {
      downloadFile(fileName, `data:${mimeType};base64,${base64}`);
    },
    pickFile: () =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {type: 'file'});
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(
            file
              ? {name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer())}
              : null,
          );
        };
        input.click();
      }),
  },
  CameraScanner: BrowserCameraScanner,
  DatePicker: BrowserDatePicker,
};
