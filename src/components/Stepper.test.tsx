import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';
import {createStore} from 'zustand';

import {buildBusiness} from '../../test/support/salesRecords';
import {SessionContext} from '../hooks/contexts';
import {Stepper} from './Stepper';

const session = {business: buildBusiness(), store: createStore(() => ({}))};

function QuantityForm(stepperProps) {
  const [qty, setQty] = useState(7);
  return (
    <SessionContext value={session}>
      <Stepper name="Oil" value={qty} max={100} onChange={setQty} {...stepperProps} />
      <Text testID="qty">{qty}</Text>
    </SessionContext>
  );
}

/** Types `text` key by key over a quantity of 7, and stays in the field. */
function typeQuantity(text, stepperProps = {}) {
  render(<QuantityForm {...stepperProps} />);
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText('Quantity of Oil'), text.slice(0, length));
  }
}

test('a quantity above max leaves the earlier quantity, not its own first digits', () => {
  typeQuantity('120');
  expect(screen.getByTestId('qty')).toHaveTextContent('7');
});

test('zero applies at once with isZeroValid', () => {
  typeQuantity('0', {isZeroValid: true});
  expect(screen.getByTestId('qty')).toHaveTextContent('0');
});

test('zero does not apply while typing without isZeroValid', () => {
  typeQuantity('0');
  expect(screen.getByTestId('qty')).toHaveTextContent('7');
});
