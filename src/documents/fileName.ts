const MAX_FILE_NAME_LENGTH = 60;

/** Reduces users' text to letters, digits and hyphens, so that it cannot form a path. */
export function toFileName(text: string): string {
  const words = text.match(/[\p{L}\p{N}\p{M}]+/gu) ?? ['document'];
  return [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
}
