import { expect, test } from 'vitest';

import { invitationCodeSchema } from '../auth';
import { microchipSchema, petNameSchema } from '../pets';
import { dateSchema, instantSchema } from '../time';
import { blankAsNull, emailSchema, phoneSchema } from './fields';

const pasted = (text: string) => `\u202A${text}\u202C\u200B `;

test.each([
  [phoneSchema, '+49 171 1234567'],
  [emailSchema, 'anna@example.com'],
  [invitationCodeSchema, 'ABCDEFGH'],
  [microchipSchema, '040098100123456'],
  [petNameSchema, 'Bruno 🐕‍🦺'],
])('the invisible marks around pasted text %# change nothing', (schema, text) => {
  expect(schema.parse(pasted(text))).toBe(text);
});

test('invisible marks alone are a blank', () => {
  expect(petNameSchema.safeParse(pasted('')).success).toBe(false);
  expect(blankAsNull(phoneSchema).parse(pasted(''))).toBeNull();
});

test.each(['Anna@Müller.example', 'anna@mu\u0308ller.example', 'anna@xn--mller-kva.example'])(
  '%s is one address',
  (typed) => expect(emailSchema.parse(typed)).toBe('anna@xn--mller-kva.example'),
);

test.each(['anna@müller', 'anna@müller..de', 'jürgen@example.com', 'anna@1.2', 'anna@mü ller.de'])(
  '%s is refused',
  (typed) => expect(emailSchema.safeParse(typed).success).toBe(false),
);

test.each([
  [dateSchema, '6.1.2027', 'YYYY-MM-DD'],
  [instantSchema, '2027-01-06T09:30', 'offset'],
])('a time in another form gets one message that names the right form %#', (schema, text, form) => {
  expect(schema.safeParse(text).error?.issues).toMatchObject([
    { message: expect.stringContaining(form) },
  ]);
});
