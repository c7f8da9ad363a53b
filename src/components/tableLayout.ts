import {sumBy} from 'es-toolkit';
import {isValidElement, type ReactNode} from 'react';

import {spacing} from '../constants/theme';
import type {TableColumn} from './Table';

/** The least that a column without a width needs. All widths here are in points at normal text size. */
const MIN_FLEXIBLE_COLUMN_WIDTH = 120;
/** The mean width of a bold figure's characters, separators included. */
const FIGURE_CHARACTER_WIDTH = 8.2;
/** Bounds the work of one render. */
const MAX_MEASURED_ROW_COUNT = 200;

function getTextLength(node: ReactNode): number {
  if (isValidElement<{children?: ReactNode}>(node)) {
    return getTextLength(node.props.children);
  }
  return typeof node === 'string' ? node.length : 0;
}

/** Widens each numeric column to its longest figure among `items`, so that no amount breaks between digits. */
export function fitNumericColumns<Item>(
  columns: readonly TableColumn<Item>[],
  items: readonly Item[],
): TableColumn<Item>[] {
  const measuredItems = items.slice(0, MAX_MEASURED_ROW_COUNT);
  return columns.map(column => {
    if (!column.isNumeric || !column.width) {
      return column;
    }
    const figureWidths = measuredItems.map(item => getTextLength(column.render(item)) * FIGURE_CHARACTER_WIDTH);
    return {...column, width: Math.max(column.width, ...figureWidths)};
  });
}

export function getMinTableWidth(columns: readonly Pick<TableColumn<never>, 'width'>[], fontScale: number): number {
  const cellsWidth = sumBy(columns, column => column.width ?? MIN_FLEXIBLE_COLUMN_WIDTH);
  return cellsWidth * fontScale + (columns.length + 1) * spacing.gutter;
}
