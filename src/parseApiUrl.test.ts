import { parseApiUrl } from './parseApiUrl';

it('removes whitespace and the trailing slash', () => {
  expect(parseApiUrl(' https://api.example.com/ ')).toBe('https://api.example.com');
});

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects %p',
  (value) => {
    expect(parseApiUrl(value)).toBeNull();
  },
);
