import { createProfileFormSchema } from '../../../src/lib/profile/profileForm';
import { buildProfile } from '../../support/builders';

const schema = createProfileFormSchema('2027-01-08');

it('accepts an empty form', () => {
  expect(schema.isValidSync({})).toBe(true);
});

it('casts blank text to null', () => {
  expect(schema.validateSync({ phoneNumber: ' ', contactEmail: '' })).toMatchObject({
    phoneNumber: null,
    contactEmail: null,
  });
});

it('converts Bengali digits in phoneNumber', () => {
  expect(schema.validateSync({ phoneNumber: '+৮৮০ ১৭০০' }).phoneNumber).toBe('+880 1700');
});

it('strips the profile fields that the form does not edit', () => {
  expect(schema.cast(buildProfile())).not.toHaveProperty('plannedContract');
});

it.each([
  ['birthDate', '2027-01-08'],
  ['phoneNumber', '+63'],
  ['contactEmail', 'arnel@'],
  ['nationality', 'XX'],
  ['displayName', 'x'.repeat(121)],
])('rejects an invalid %s', (field, value) => {
  expect(schema.isValidSync({ [field]: value })).toBe(false);
});
