import { countCharacters, isWithinLength, limitTextEdit } from '@domain/text';

const FAMILY_EMOJI = '👩‍👩‍👧';

test.each([FAMILY_EMOJI, '🇩🇪', '👍🏽', 'e\u0301', '\r\n'])('%j is one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});

test.each([
  [500, true],
  [501, false],
])('isWithinLength for %i emoji and a limit of 500 is %s', (emojiCount, expected) => {
  expect(isWithinLength(FAMILY_EMOJI.repeat(emojiCount), 500)).toBe(expected);
});

describe('limitTextEdit with a limit of 4', () => {
  test.each([
    ['accepts an edit that fits', 'abc', 'abcd', 'abcd'],
    ['ignores a character typed at the end', 'abcd', 'abcde', 'abcd'],
    ['ignores a character typed in the middle', 'abcd', 'abxcd', 'abcd'],
    ['shortens a paste at the end', 'ab', 'abwxyz', 'abwx'],
    ['keeps the text after a paste', 'ab', 'awxyzb', 'awxb'],
    ['shortens a replaced selection', 'abcd', 'awxyzd', 'awxd'],
    ['never splits an emoji', 'abc', `abc${FAMILY_EMOJI}${FAMILY_EMOJI}`, `abc${FAMILY_EMOJI}`],
  ])('%s', (_title, previousText, nextText, expectedText) => {
    expect(limitTextEdit(previousText, nextText, 4)).toBe(expectedText);
  });
});
