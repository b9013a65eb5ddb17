import fc from 'fast-check';
import { expect, it } from 'vitest';
import { contactKind, normaliseContact } from '../src/contact';
import { contactSchema, emailSchema, phoneSchema } from '../src/schemas/contact';

it.each([
  [' Clerk.One@Example.COM ', 'clerk.one@example.com', 'email'],
  ['clerk+Shop@example.com', 'clerk+shop@example.com', 'email'],
  ['98765 43210', '+919876543210', 'phone'],
  ['098765-43210', '+919876543210', 'phone'],
  ['+1 (202) 555-0143', '+12025550143', 'phone'],
])('stores %j as %s', (typed, stored, kind) => {
  expect([contactSchema.parse(typed), contactKind(stored)]).toEqual([stored, kind]);
});

it.each([
  '',
  '98765',
  'call 9876543210',
  'clerk@',
  'clerk@example.com, owner@example.com',
  'clerk@example.com\nBcc: owner@example.com',
  `${'x'.repeat(250)}@example.com`,
])('refuses %j', (typed) => expect(normaliseContact(typed)).toBeNull());

it('keeps an email out of a phone field, and a number out of an email field', () => {
  expect(phoneSchema.safeParse('clerk@example.com').success).toBe(false);
  expect(emailSchema.safeParse('9876543210').success).toBe(false);
});

it('gives a stored form that reads as itself, or nothing', () => {
  const numbers = fc.stringMatching(/^(\+91|0)? ?[6-9]\d{4}[ -]?\d{5}$/);
  fc.assert(
    fc.property(fc.oneof(fc.emailAddress(), numbers, fc.string({ unit: 'binary' })), (typed) => {
      const stored = normaliseContact(typed);
      expect(normaliseContact(stored ?? typed)).toBe(stored);
      expect(normaliseContact(` ${typed.toUpperCase()} `)).toBe(stored);
    }),
  );
});
