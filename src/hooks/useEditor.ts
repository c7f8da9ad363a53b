import {RefusalError, type RefusalDetails} from '@cratewell/domain';
import {isEqual, pickBy} from 'es-toolkit';
import {useState} from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type {z} from 'zod';

import {editing} from '../constants/strings/common';
import {describeIssue, describeRefusal} from '../format/describeError';
import {showToast} from '../store/overlays';
import {useAction} from './useAction';
import {DISCARD_QUESTION, useLeaveGuard} from './useLeaveGuard';
import {useFormat} from './useSessionState';

export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface EditorOptions<Values, Schema extends z.ZodType, Result> {
  /** For the toast after a failure, such as "save the product". */
  actionName: string;
  /** The server's own schema. Its issues show beside the fields that have the same paths in `Values`. */
  schema: Schema;
  initialValues: Values;
  /** The version of the record that `initialValues` came from; 0 when creating. */
  initialVersion?: number;
  /** Unsaved input from before a restart, shown in place of `initialValues`. */
  restoredValues?: Values;
  /** True while input that is held outside the form, such as a cart, is unsaved. */
  hasOtherChanges?: boolean;
  /** `savedValues` are those of `version`, for sending a field only when the user changed it. */
  toRequest(values: Values, saved: {version: number; savedValues: Values}): unknown;
  submit(request: z.output<Schema>): Promise<Result>;
  /** Usually closes the screen; the leave guard is off by then. */
  onSaved(result: Result): void;
  /** Called when the user leaves and gives up unsaved input. */
  onDiscard?(): void;
  /** Converts the `currentRecord` of a version conflict. */
  toValues?(currentRecord: never): Values;
  /** Names the field beside which a refusal is shown, instead of a toast. */
  getRefusedField?(details: RefusalDetails): string | undefined;
}

export interface Editor<Values extends FieldValues> {
  values: Values;
  /** Spread into a field component. */
  bindField<Path extends FieldPath<Values>>(path: Path): FieldBinding<FieldPathValue<Values, Path>>;
  save(): void;
  isSaving: boolean;
  hasUnsavedInput: boolean;
  /** After a version conflict: the user's own changes, which the form no longer shows. */
  conflict: {changeCount: number; reapply(): void} | null;
}

/** The behaviour of every form: validation, field errors, saving, version conflicts and the question before leaving. */
export function useEditor<Values extends FieldValues, Schema extends z.ZodType, Result>(
  options: EditorOptions<Values, Schema, Result>,
): Editor<Values> {
  const format = useFormat();
  const {initialValues, restoredValues} = options;
  const form = useForm<Values>({defaultValues: (restoredValues ?? initialValues) as DefaultValues<Values>});
  const [saved, setSaved] = useState({version: options.initialVersion ?? 0, savedValues: initialValues});
  const [ownChanges, setOwnChanges] = useState<Partial<Values>>({});
  const values = form.watch();
  const {errors, isDirty} = form.formState;
  const changeCount = Object.keys(ownChanges).length;
  const hasUnsavedInput =
    isDirty || changeCount > 0 || restoredValues !== undefined || options.hasOtherChanges === true;
  const markSaved = useLeaveGuard(hasUnsavedInput, DISCARD_QUESTION, options.onDiscard);

  const showFieldError = (path: string, message: string): void => form.setError(path as FieldPath<Values>, {message});

  function handleRefusal(error: RefusalError): void {
    const {reason, currentRecord} = error.details;
    const refusedField = options.getRefusedField?.(error.details);
    if (refusedField) {
      showFieldError(refusedField, describeRefusal(error.details, format));
    } else if (reason === 'versionConflict' && options.toValues && currentRecord && 'version' in currentRecord) {
      const freshValues = options.toValues(currentRecord as never);
      setOwnChanges(
        pickBy(
          form.getValues(),
          (value, key) => !isEqual(value, saved.savedValues[key]) && !isEqual(value, freshValues[key]),
        ),
      );
      setSaved({version: Number(currentRecord.version), savedValues: freshValues});
      form.reset(freshValues);
      showToast(editing.conflictToast);
    } else {
      throw error;
    }
  }

  const saveAction = useAction(options.actionName, async () => {
    form.clearErrors();
    const currentValues = form.getValues();
    const {data, error: validationError} = options.schema.safeParse(options.toRequest(currentValues, saved));
    if (validationError) {
      for (const issue of validationError.issues) {
        const path = issue.path.join('.') || 'root';
        showFieldError(path, describeIssue(issue, get(currentValues, path)));
      }
      showToast(editing.checkFields);
      return;
    }
    try {
      const result = await options.submit(data);
      markSaved();
      options.onSaved(result);
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      handleRefusal(error);
    }
  });

  function reapplyChanges(): void {
    form.reset({...form.getValues(), ...ownChanges}, {keepDefaultValues: true});
    setOwnChanges({});
  }

  return {
    values,
    bindField: path => ({
      value: get(values, path),
      error: (get(errors, path) as FieldError | undefined)?.message,
      onChange: value => {
        form.clearErrors(path);
        form.setValue(path, value, {shouldDirty: true});
      },
    }),
    save: () => saveAction.run(),
    isSaving: saveAction.isRunning,
    hasUnsavedInput,
    conflict: changeCount > 0 ? {changeCount, reapply: reapplyChanges} : null,
  };
}
