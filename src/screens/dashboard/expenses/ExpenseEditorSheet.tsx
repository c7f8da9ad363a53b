import {OPERATIONS, type Expense} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {EditorSheet} from '../../../components/EditorSheet';
import {DateField} from '../../../components/fields/DateField';
import {Field, FieldRow} from '../../../components/fields/Field';
import {NumberField} from '../../../components/fields/NumberField';
import {SelectField} from '../../../components/fields/SelectField';
import {TextField} from '../../../components/fields/TextField';
import {HeaderAction} from '../../../components/Header';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {QuerySheet, ScrollContent, Sheet} from '../../../components/Sheet';
import {ValueRow} from '../../../components/ValueRow';
import {common, paymentMethodNames} from '../../../constants/strings/common';
import {expenses} from '../../../constants/strings/expenses';
import {useNewId, useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {useEditor} from '../../../hooks/useEditor';
import {useMemberName} from '../../../hooks/useLookups';
import {useRecord} from '../../../hooks/useQueries';
import {useFormat, useIsOffline} from '../../../hooks/useSessionState';
import type {SheetScreenProps} from '../../../navigation/routes';
import {showToast} from '../../../store/overlays';
import {MONEY_METHOD_CHOICES} from '../../../widgets/PaymentFields';
import {useExpenseCategories} from './useExpenseCategories';
import {VoidExpenseDialog} from './VoidExpenseDialog';

interface ExpenseValues extends Pick<Expense, 'category' | 'method' | 'note'> {
  date: string | null;
  amount: number | null;
}

function toValues(expense: Expense): ExpenseValues {
  return pick(expense, ['date', 'category', 'amount', 'method', 'note']);
}

function ExpenseForm({expense}: {expense?: Expense}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const submitOperation = useSubmitOperation();
  const categoryChoices = useExpenseCategories();
  const newId = useNewId();
  const [isVoiding, setIsVoiding] = useState(false);
  const blankValues: ExpenseValues = {date: format.getToday(), category: '', amount: null, method: 'cash', note: null};
  const editor = useEditor({
    actionName: expenses.saveAction,
    schema: OPERATIONS.saveExpense.schema,
    initialValues: expense ? toValues(expense) : blankValues,
    initialVersion: expense?.version,
    toValues,
    toRequest: (values, {version}) => ({...values, id: expense?.id ?? newId, version}),
    submit: payload => submitOperation('saveExpense', payload),
    onSaved: result => {
      navigation.goBack();
      showToast(result || !isOffline ? expenses.saved : expenses.queued);
    },
  });
  const method = editor.bindField('method');
  return (
    <EditorSheet
      title={expense ? expenses.editTitle : expenses.add}
      editor={editor}
      actions={expense && <HeaderAction icon="cancel" label={expenses.void} onPress={() => setIsVoiding(true)} />}>
      {expense && isOffline && <Notice tone="warning" icon="cloud-off-outline" message={expenses.editNeedsNetwork} />}
      <FieldRow isCompact>
        <NumberField kind="money" label={expenses.amount} autoFocus={!expense} {...editor.bindField('amount')} />
        <DateField label={expenses.date} {...editor.bindField('date')} />
      </FieldRow>
      <FieldRow>
        <SelectField
          label={expenses.category}
          placeholder={common.choose}
          choices={categoryChoices}
          createValue={text => text}
          {...editor.bindField('category')}
        />
        <Field label={expenses.method}>
          <SegmentedControl<Expense['method']>
            choices={MONEY_METHOD_CHOICES}
            value={method.value}
            onChange={method.onChange}
          />
        </Field>
      </FieldRow>
      <TextField isOptional multiline label={expenses.note} {...editor.bindField('note')} />
      {expense && isVoiding && <VoidExpenseDialog expense={expense} onClose={() => setIsVoiding(false)} />}
    </EditorSheet>
  );
}

function VoidedExpense({expense}: {expense: Expense}): ReactElement {
  const format = useFormat();
  const getMemberName = useMemberName();
  return (
    <Sheet title={expenses.voidedTitle}>
      <ScrollContent>
        <Notice tone="neutral" message={expenses.voidedNotice} />
        <Card title={expense.category}>
          <ValueRow label={expenses.date} value={format.formatFullDate(expense.date)} />
          <ValueRow label={expenses.method} value={paymentMethodNames[expense.method]} />
          <ValueRow label={expenses.recordedBy} value={getMemberName(expense.createdBy)} />
          <ValueRow label={expenses.voidedBy} value={getMemberName(expense.updatedBy)} />
          {expense.note !== null && <ValueRow label={expenses.note} value={expense.note} />}
          {expense.voidReason !== null && <ValueRow label={expenses.voidReason} value={expense.voidReason} />}
          <ValueRow emphasis="strong" label={expenses.amount} value={format.formatMoney(expense.amount)} />
        </Card>
      </ScrollContent>
    </Sheet>
  );
}

function StoredExpense({expenseId}: {expenseId: string}): ReactElement {
  return (
    <QuerySheet title={expenses.editTitle} query={useRecord('expenses', expenseId)}>
      {expense =>
        expense.status === 'voided' ? <VoidedExpense expense={expense} /> : <ExpenseForm expense={expense} />
      }
    </QuerySheet>
  );
}

export function ExpenseEditorSheet({route: {params}}: SheetScreenProps<'ExpenseEditor'>): ReactElement {
  return params.expenseId ? <StoredExpense expenseId={params.expenseId} /> : <ExpenseForm />;
}
