import type {ReactElement} from 'react';

import {useIsWide} from '../hooks/useIsWide';
import {Button} from './Button';
import {IconButton} from './IconButton';

/** A filter strip's main action: labelled in a wide window, and a plus otherwise. */
export function AddButton(props: {label: string; onPress(): void}): ReactElement {
  return useIsWide() ? <Button icon="plus" {...props} /> : <IconButton variant="primary" icon="plus" {...props} />;
}
