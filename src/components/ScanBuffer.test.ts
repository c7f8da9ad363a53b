import {ScanBuffer} from './ScanBuffer';

/** Types `code` one character at a time after `leftoverText`, and presses Enter. */
function scanCode(buffer, code, leftoverText = '') {
  [...code].forEach((_, index) => buffer.readPendingText(leftoverText + code.slice(0, index + 1)));
  return buffer.consumeText(leftoverText + code);
}

test('the same code is read twice when the input was cleared in between', () => {
  const buffer = new ScanBuffer();
  expect([scanCode(buffer, '4006381'), scanCode(buffer, '4006381')]).toEqual(['4006381', '4006381']);
});

test('a second code is separated from the first when the clear was ignored', () => {
  const buffer = new ScanBuffer();
  scanCode(buffer, '111');
  expect(scanCode(buffer, '222', '111')).toBe('222');
});

test('a longer code that starts with the previous one is read whole after a clear', () => {
  const buffer = new ScanBuffer();
  scanCode(buffer, 'OIL');
  expect(scanCode(buffer, 'OIL-5')).toBe('OIL-5');
});

test('Enter on text that was already consumed reads as empty', () => {
  const buffer = new ScanBuffer();
  scanCode(buffer, '111');
  expect(buffer.consumeText('111')).toBe('');
});
