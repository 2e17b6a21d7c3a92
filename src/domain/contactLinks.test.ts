import { buildEmailDraftUrl, buildEmailUrl, buildPhoneUrl } from './contactLinks';

it.each([
  ['040 / 123-456', 'tel:040123456'],
  ['+49 (0)40 123456', 'tel:+4940123456'],
  ['(212) 555.0100', 'tel:2125550100'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it('keeps reserved characters of an email address out of the URL’s syntax', () => {
  expect(buildEmailUrl('a?b&c@example.com')).toBe('mailto:a%3Fb%26c@example.com');
});

describe('buildEmailDraftUrl', () => {
  it('keeps a subject with URL syntax in one header', () => {
    expect(buildEmailDraftUrl({ to: 'help@relot.example', subject: 'A&bcc=B?', body: '' })).toBe(
      'mailto:help@relot.example?subject=A%26bcc%3DB%3F&body=',
    );
  });

  it('encodes line breaks as CRLF', () => {
    expect(buildEmailDraftUrl({ to: 'help@relot.example', subject: '', body: 'A\nB' })).toBe(
      'mailto:help@relot.example?subject=&body=A%0D%0AB',
    );
  });
});
