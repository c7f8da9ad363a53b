import type {Expense} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {expenseVoid} from '../../../constants/strings/expenses';
import {useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {useFormat} from '../../../hooks/useSessionState';
import {ReversalDialog} from '../../../widgets/ReversalDialog';

export function VoidExpenseDialog({expense, onClose}: {expense: Expense; onClose(): void}): ReactElement {
  const format = useFormat();
  const submitOperation = useSubmitOperation();
  return (
    <ReversalDialog
      text={expenseVoid}
      amountText={format.formatMoney(expense.amount)}
      submit={reason => submitOperation('voidExpense', {id: expense.id, version: expense.version, reason})}
      onClose={onClose}
    />
  );
}
