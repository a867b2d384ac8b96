import { createMailtoUrl, isEmailAddress } from '@domain/mailMessage';

const MESSAGE = { recipient: 'help@example.com', subject: 'Hello', body: 'Text' };

describe('createMailtoUrl', () => {
  test('encodes spaces, accents and emoji', () => {
    expect(createMailtoUrl({ ...MESSAGE, subject: 'A + é', body: '100% 🙂' })).toBe(
      'mailto:help@example.com?subject=A%20%2B%20%C3%A9&body=100%25%20%F0%9F%99%82',
    );
  });

  test('writes every line break of the body as CRLF', () => {
    expect(createMailtoUrl({ ...MESSAGE, body: 'a\nb\r\nc\rd' })).toContain(
      'body=a%0D%0Ab%0D%0Ac%0D%0Ad',
    );
  });

  test('replaces an unpaired surrogate', () => {
    expect(createMailtoUrl({ ...MESSAGE, body: 'a\uD83D' })).toContain('body=a%EF%BF%BD');
  });

  test.each(['recipient', 'subject', 'body'])('adds no header field through %s', (field) => {
    const url = new URL(createMailtoUrl({ ...MESSAGE, [field]: 'a?cc=b@example.com&bcc=c#d' }));
    expect([...url.searchParams.keys()]).toEqual(['subject', 'body']);
  });

  test.each(['recipient', 'subject'])('writes no line break in %s', (field) => {
    const url = createMailtoUrl({ ...MESSAGE, [field]: 'a\r\nBcc: b@example.com' });
    expect(decodeURIComponent(url)).not.toMatch(/[\r\n]/);
  });
});

test.each([
  ['zoe+patch@example.co.uk', true],
  ["o'neill@example.com", true],
  ['zoe@example', false],
  ['zoe example.com', false],
  ['zoe@example.com\nBcc: b@example.com', false],
])('isEmailAddress(%j) is %s', (text, expected) => {
  expect(isEmailAddress(text)).toBe(expected);
});
