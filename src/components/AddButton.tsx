import type {ReactElement} from 'react';

import {useIsTablet} from '../hooks/useWindowSize';
import {Button} from './Button';
import {IconButton} from './IconButton';

/** A filter strip's main action: labelled on a tablet, and a plus otherwise. */
export function AddButton(props: {label: string; onPress(): void}): ReactElement {
  return useIsTablet() ? <Button icon="plus" {...props} /> : <IconButton variant="primary" icon="plus" {...props} />;
}
