import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import {describeLine} from '../../../format/lines';
import {useFormat} from '../../../hooks/useSessionState';
import {AddProductStrip} from '../../../widgets/AddProductStrip';
import type {LineEditing} from './useLineEditing';

type AddLineStripProps = Pick<LineEditing, 'addProduct' | 'latestLine'> & {warehouseId: string};

/** Belongs outside the scrolling form, which would jump each time that the scan field takes the focus back. */
export function AddLineStrip({addProduct, latestLine, warehouseId}: AddLineStripProps): ReactElement {
  const format = useFormat();
  return (
    <>
      <AddProductStrip warehouseId={warehouseId} showsPrice={false} onAdd={addProduct} />
      {latestLine && (
        <Notice isBanner tone="success" message={describeLine({...latestLine, qty: latestLine.qtyOrdered}, format)} />
      )}
    </>
  );
}
