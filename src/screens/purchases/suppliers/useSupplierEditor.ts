import {OPERATIONS, SUPPLIER_DEFAULTS, type Supplier} from '@cratewell/domain';
import {pick} from 'es-toolkit';

import {supplierText} from '../../../constants/strings/purchasing';
import {useNewId, useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {useEditor, type Editor} from '../../../hooks/useEditor';

type SupplierValues = Pick<Supplier, 'name' | 'phone' | 'email' | 'address'> & {paymentTermsDays: number | null};

function toValues(supplier: SupplierValues): SupplierValues {
  return pick(supplier, ['name', 'phone', 'email', 'address', 'paymentTermsDays']);
}

/** Edits `supplier`. Without an `id`, its fields prefill a new one. */
export function useSupplierEditor(
  supplier: Partial<Supplier>,
  onSaved: (supplierId: string) => void,
): Editor<SupplierValues> {
  const submitOperation = useSubmitOperation();
  const newId = useNewId();
  const id = supplier.id ?? newId;
  return useEditor({
    actionName: supplierText.saveAction,
    schema: OPERATIONS.saveSupplier.schema,
    initialValues: toValues({...SUPPLIER_DEFAULTS, ...supplier}),
    initialVersion: supplier.version,
    toRequest: (values, {version}) => ({...values, id, version}),
    submit: request => submitOperation('saveSupplier', request),
    onSaved: () => onSaved(id),
    toValues,
  });
}
