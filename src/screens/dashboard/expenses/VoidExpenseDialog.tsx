import {MAX_NAME_LENGTH, type Expense} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {TextField} from '../../../components/fields/TextField';
import {common} from '../../../constants/strings/common';
import {expenses} from '../../../constants/strings/expenses';
import {useAction, useSubmitOperation} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useSessionState';
import {showToast} from '../../../store/overlays';

export function VoidExpenseDialog({expense, onClose}: {expense: Expense; onClose(): void}): ReactElement {
  const format = useFormat();
  const submitOperation = useSubmitOperation();
  const [reason, setReason] = useState('');
  const voidExpense = useAction(expenses.voidAction, async () => {
    await submitOperation('voidExpense', {id: expense.id, version: expense.version, reason});
    onClose();
    showToast(expenses.voidDone);
  });
  return (
    <Dialog
      title={expenses.voidTitle}
      onClose={onClose}
      actions={
        <>
          <Button isFlexible variant="outline" label={common.cancel} onPress={onClose} />
          <Button
            isFlexible
            variant="destructive"
            label={expenses.void}
            isBusy={voidExpense.isRunning}
            onPress={voidExpense.run}
          />
        </>
      }>
      <AppText color="textSecondary">{expenses.voidMessage(format.formatMoney(expense.amount))}</AppText>
      <TextField
        isOptional
        label={expenses.voidReason}
        maxLength={MAX_NAME_LENGTH}
        value={reason}
        onChange={setReason}
      />
    </Dialog>
  );
}
