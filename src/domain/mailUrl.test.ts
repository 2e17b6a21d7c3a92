import { buildMailUrl } from './mailUrl';

describe('buildMailUrl', () => {
  it('keeps a subject with URL syntax in one header', () => {
    expect(buildMailUrl({ to: 'help@relot.example', subject: 'A&bcc=B?', body: '' })).toBe(
      'mailto:help@relot.example?subject=A%26bcc%3DB%3F&body=',
    );
  });

  it('encodes line breaks as CRLF', () => {
    expect(buildMailUrl({ to: 'help@relot.example', subject: '', body: 'A\nB' })).toBe(
      'mailto:help@relot.example?subject=&body=A%0D%0AB',
    );
  });
});
