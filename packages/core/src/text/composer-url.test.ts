import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildMailUrl, buildSmsUrl } from './composer-url';
import { sanitizeText } from './text-normalization';

function getEncodedBody(body: string) {
  return buildMailUrl({ recipient: '', subject: '', body }).replace('mailto:?subject=&body=', '');
}

describe('buildMailUrl', () => {
  it('writes the recipient, the subject and the body', () => {
    const url = buildMailUrl({ recipient: 'help+app@example.com', subject: 'A b', body: 'C d' });

    expect(url).toBe('mailto:help%2Bapp@example.com?subject=A%20b&body=C%20d');
  });

  it.each(['a\nb', 'a\r\nb', 'a\rb'])('writes the line break of %j as CRLF', (body) => {
    expect(getEncodedBody(body)).toBe('a%0D%0Ab');
  });

  it('keeps URL syntax in the body as text', () => {
    expect(getEncodedBody('&bcc=a#b+%0A')).toBe('%26bcc%3Da%23b%2B%250A');
  });

  it('replaces a lone surrogate', () => {
    expect(getEncodedBody('a\uD83D')).toBe('a%EF%BF%BD');
  });

  it('delivers any body unchanged after sanitizing', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (body) => {
        const decodedBody = decodeURIComponent(getEncodedBody(body));
        expect(decodedBody.replaceAll('\r\n', '\n')).toBe(sanitizeText(body));
      }),
    );
  });
});

describe('buildSmsUrl', () => {
  it.each([
    ['ios', 'sms:&body=A%20%26%20b'],
    ['android', 'sms:?body=A%20%26%20b'],
  ])('uses the separator of %s', (operatingSystem, expectedUrl) => {
    expect(buildSmsUrl('A & b', operatingSystem)).toBe(expectedUrl);
  });
});
