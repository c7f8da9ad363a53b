/**
 * Separates consecutive scans in one text input. Clearing the input races a fast scanner: the
 * native side ignores a clear that arrives after more typing, so old text can precede the new.
 */
export class ScanBuffer {
  private consumedText = '';

  /** Returns what was typed since the last submit. Call it with the input's whole text on every change. */
  readPendingText(inputText: string): string {
    // An ignored clear leaves the consumed text with more after it. Anything else means that the input was cleared.
    if (inputText.length <= this.consumedText.length || !inputText.startsWith(this.consumedText)) {
      this.consumedText = '';
    }
    return inputText.slice(this.consumedText.length);
  }

  /** Returns the text of one scan, given the input's whole text at Enter. */
  consumeText(inputText: string): string {
    const scannedText = inputText.startsWith(this.consumedText) ? inputText.slice(this.consumedText.length) : inputText;
    this.consumedText = inputText;
    return scannedText;
  }
}
