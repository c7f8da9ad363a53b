import {act, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';

import {renderInSafeArea} from '../../test/support/renderInSafeArea';
import {dismissOverlays} from '../store/overlays';
import {Dialog} from './Dialog';

function NestedDialogs({depth}) {
  return depth === 0 ? null : (
    <Dialog title="Dialog" onClose={jest.fn()}>
      <NestedDialogs depth={depth - 1} />
    </Dialog>
  );
}

/** Opens each dialog after the one under it, as a user does. */
function openThreeDialogs() {
  renderInSafeArea(<NestedDialogs depth={1} />);
  screen.rerender(<NestedDialogs depth={2} />);
  screen.rerender(<NestedDialogs depth={3} />);
}

function listVisibleModals() {
  return screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible);
}

test('only iOS waits for the dismissal of the top dialog before hiding the next', async () => {
  openThreeDialogs();

  await act(async () => void dismissOverlays());

  expect(listVisibleModals()).toHaveLength(Platform.OS === 'ios' ? 2 : 1);
});

test('stacked dialogs are hidden down to the outermost even when no dismissal is reported', async () => {
  openThreeDialogs();

  await act(dismissOverlays);

  expect(listVisibleModals()).toHaveLength(1);
});
