import {checkImportFileSize, ImportFileError, ImportRun, type ImportPlan} from '@cratewell/domain';
import {delay, sortBy} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';

import type {SheetProps} from '../../components/Sheet';
import {imports} from '../../constants/strings/imports';
import {useServices, useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useAssignedWarehouses} from '../../hooks/useLookups';
import {useWarehouseId} from '../../hooks/useSessionState';
import {showToast} from '../../store/overlays';
import {createId} from '../../sync/createId';
import {planDraft, readDraft, type ImportDraft, type ImportSource, type ImportTarget} from './importDraft';

/** Long enough for the progress screen to be drawn before the synchronous parser blocks the thread. */
const PAINT_DELAY_MS = 80;
/** Planning yields to the user interface at most this often, because each yield costs a frame. */
const YIELD_INTERVAL_MS = 50;

class CancellationError extends Error {}

export type ImportStep =
  | {name: 'file'; errorMessage?: string}
  | {name: 'columns'; draft: ImportDraft}
  | {name: 'preview' | 'result'; draft: ImportDraft; plan: ImportPlan};

/** Work in progress, which covers the current step. */
export type ImportTask =
  | {name: 'reading'}
  | {name: 'planning'; progress: number}
  | {name: 'posting'; progress: number; interruption?: {error: unknown; resume(): void}};

export interface ImportFlow {
  step: ImportStep;
  task: ImportTask | null;
  setStep(step: ImportStep): void;
  pickFile(target: ImportTarget): void;
  rereadFile(source: ImportSource): void;
  preview(draft: ImportDraft): void;
  post(draft: ImportDraft, plan: ImportPlan): void;
  cancelTask(): void;
}

export interface StepProps {
  header: Pick<SheetProps, 'title' | 'actions'>;
  flow: ImportFlow;
}

/** Takes one file from the picker to its result. Closing the screen cancels the running task. */
export function useImportFlow(): ImportFlow {
  const session = useSession();
  const {files} = useServices();
  const warehouseId = useWarehouseId();
  const warehouses = sortBy(useAssignedWarehouses() ?? [], [({id}) => (id === warehouseId ? 0 : 1)]);
  const [step, setStep] = useState<ImportStep>({name: 'file'});
  const [task, setTask] = useState<ImportTask | null>(null);
  const isCancelled = useRef(false);

  function cancelTask(): void {
    isCancelled.current = true;
  }
  useEffect(() => cancelTask, []);

  function reportTask(currentTask: ImportTask): void {
    if (isCancelled.current) {
      throw new CancellationError(`The ${currentTask.name} task was cancelled.`);
    }
    setTask(currentTask);
  }

  async function runTask(firstTask: ImportTask, perform: () => Promise<ImportStep>): Promise<void> {
    isCancelled.current = false;
    setTask(firstTask);
    try {
      await delay(PAINT_DELAY_MS);
      setStep(await perform());
    } catch (error) {
      if (error instanceof ImportFileError && step.name === 'file') {
        setStep({name: 'file', errorMessage: error.message});
      } else if (error instanceof ImportFileError) {
        showToast(error.message);
      } else if (!(error instanceof CancellationError)) {
        throw error;
      }
    } finally {
      setTask(null);
    }
  }

  const pickFile = useAction(imports.readAction, async (target: ImportTarget) => {
    const pickedFile = await files.pickFile();
    if (pickedFile) {
      await runTask({name: 'reading'}, async () => {
        checkImportFileSize(pickedFile.sizeBytes ?? 0);
        const file = {name: pickedFile.name, bytes: await pickedFile.readBytes()};
        return {name: 'columns', draft: readDraft({...target, file}, warehouses, session.business.currency)};
      });
    }
  });

  const rereadFile = useAction(imports.readAction, (source: ImportSource) =>
    runTask({name: 'reading'}, async () => ({
      name: 'columns',
      draft: readDraft(source, warehouses, session.business.currency),
    })),
  );

  const previewImport = useAction(imports.previewAction, (draft: ImportDraft) =>
    runTask({name: 'planning', progress: 0}, async () => {
      let lastYieldTime = Date.now();
      const plan = await planDraft(session, draft, async progress => {
        if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
          reportTask({name: 'planning', progress});
          await delay(0);
          lastYieldTime = Date.now();
        }
      });
      return {name: 'preview', draft, plan};
    }),
  );

  /** After a failure, waits for `interruption.resume` and then continues with the same `clientOpId`s. */
  async function postPlan(plan: ImportPlan): Promise<ImportPlan> {
    const run = new ImportRun(plan, createId);
    let progress = 0;
    for (;;) {
      reportTask({name: 'posting', progress});
      try {
        return await run.post(
          request => session.backend.call('postOp', request),
          newProgress => {
            progress = newProgress;
            reportTask({name: 'posting', progress});
          },
        );
      } catch (error) {
        // Lets the sync loop find out whether the device is offline, so that its reconnection resumes the run.
        session.retrySync();
        await new Promise<void>(resume => reportTask({name: 'posting', progress, interruption: {error, resume}}));
      }
    }
  }

  const postImport = useAction(imports.importAction, (draft: ImportDraft, plan: ImportPlan) =>
    runTask({name: 'posting', progress: 0}, async () => ({name: 'result', draft, plan: await postPlan(plan)})),
  );

  const resume = task?.name === 'posting' ? task.interruption?.resume : undefined;
  useEffect(
    () => session.store.subscribe((state, previous) => previous.isOffline && !state.isOffline && resume?.()),
    [session, resume],
  );

  return {
    step,
    task,
    setStep,
    pickFile: pickFile.run,
    rereadFile: rereadFile.run,
    preview: previewImport.run,
    post: postImport.run,
    cancelTask,
  };
}
