import {exporting} from '../constants/strings/common';
import type {PrintableDocument} from '../services/types';
import {useServices} from './contexts';
import {useAction, type Action} from './useAction';

type RenderDocument = () => PrintableDocument | Promise<PrintableDocument>;

/** Shares or prints the document that the argument of `run` renders. */
export function useDocumentActions(): {sharePdf: Action<[RenderDocument]>; print: Action<[RenderDocument]>} {
  const {printer} = useServices();
  return {
    sharePdf: useAction(exporting.sharePdfAction, async (render: RenderDocument) => printer.sharePdf(await render())),
    print: useAction(exporting.printAction, async (render: RenderDocument) => printer.print(await render())),
  };
}
