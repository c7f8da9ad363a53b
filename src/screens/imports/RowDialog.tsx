import {getCellText, type PlannedRow} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {ValueRow} from '../../components/ValueRow';
import {imports} from '../../constants/strings/imports';
import {tones, type Tone} from '../../constants/theme';

const MAX_CELL_LENGTH = 200;

export function getIssueTone({status}: PlannedRow): Tone {
  return status === 'error' ? 'error' : status === 'skipped' ? 'neutral' : 'warning';
}

/** One row's issues in full, above its cells as the file has them. */
export function RowDialog({
  row,
  headers,
  onClose,
}: {
  row: PlannedRow;
  headers: readonly string[];
  onClose(): void;
}): ReactElement {
  return (
    <Dialog title={imports.rowName(row.rowNumber)} onClose={onClose}>
      {row.issues.map(({column, message}, index) => (
        <Notice key={index} tone={getIssueTone(row)} message={imports.issue(column, message)} />
      ))}
      {row.cells.map(
        (cell, index) =>
          cell !== '' && (
            <ValueRow
              key={index}
              label={headers[index] || imports.columnName(index + 1)}
              value={getCellText(cell).slice(0, MAX_CELL_LENGTH)}
              color={row.issues.some(({column}) => column === headers[index]) ? tones[getIssueTone(row)].color : 'text'}
            />
          ),
      )}
    </Dialog>
  );
}
