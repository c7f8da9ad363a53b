import {useEffect, useId} from 'react';

import {useOverlays} from '../store/overlays';

function releaseFocus(fieldId: string): void {
  useOverlays.setState(state => (state.focusedFieldId === fieldId ? {focusedFieldId: null} : state));
}

/** Returns a text input's focus handlers, which keep a scan field from taking the focus while the user types. */
export function useFieldFocus(onBlur?: () => void): {onFocus(): void; onBlur(): void} {
  const fieldId = useId();
  useEffect(() => () => releaseFocus(fieldId), [fieldId]);
  return {
    onFocus: () => useOverlays.setState({focusedFieldId: fieldId}),
    onBlur() {
      releaseFocus(fieldId);
      onBlur?.();
    },
  };
}
