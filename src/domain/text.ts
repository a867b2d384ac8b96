import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Lengths count grapheme clusters, so an emoji or an accented letter is one character.

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countGraphemes(text) <= maxLength;
}

/** Shortens the text that an edit inserted, never the text after it, to fit `maxLength`. */
export function limitTextEdit(previousText: string, nextText: string, maxLength: number): string {
  if (isWithinLength(nextText, maxLength)) {
    return nextText;
  }
  const previous = [...splitGraphemes(previousText)];
  const next = [...splitGraphemes(nextText)];
  let suffixLength = 0;
  while (
    suffixLength < previous.length &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  const suffix = next.slice(next.length - suffixLength);
  return [...next.slice(0, maxLength - suffixLength), ...suffix].join('');
}
