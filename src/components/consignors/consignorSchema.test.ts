import { createConsignorSchema } from './consignorSchema';

const BLANK_FORM = { name: 'Anna', phone: '', email: '', iban: '', address: '' };

it('stores blank optional fields as null', () => {
  expect(createConsignorSchema().parse({ ...BLANK_FORM, address: ' \n' })).toEqual({
    name: 'Anna',
    phone: null,
    email: null,
    iban: null,
    address: null,
  });
});

it.each([
  ['iban', 'de89 3704 0044 0532 0130 00', 'DE89370400440532013000'],
  ['phone', '\u202a+49 (0)40 123\u2011456\u202c', '+49 (0)40 123\u2011456'],
  ['email', ' zoë@müller.de ', 'zoë@müller.de'],
])('accepts the %s %j', (field, text, expectedValue) => {
  expect(createConsignorSchema().parse({ ...BLANK_FORM, [field]: text })).toHaveProperty(
    field,
    expectedValue,
  );
});

it.each([
  ['name', ' '],
  ['iban', 'DE89 3704 0044 0532 0130 01'],
  ['phone', '040 123 or 0171 456'],
  ['email', 'anna.example.com'],
])('rejects the %s %j', (field, text) => {
  const { error } = createConsignorSchema().safeParse({ ...BLANK_FORM, [field]: text });
  expect(error?.issues).toMatchObject([{ path: [field] }]);
});
