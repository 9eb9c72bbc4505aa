import {
  hashPassword,
  MIN_PASSWORD_HASH_COST,
  PASSWORD_HASH_COST,
  verifyPassword,
} from './passwordHash';

const hashPasswordAtMinCost = (password: string) => hashPassword(password, MIN_PASSWORD_HASH_COST);

it('verifies a password hashed at the production cost', async () => {
  const hash = await hashPassword('first password', PASSWORD_HASH_COST);
  expect(await verifyPassword('first password', hash)).toBe(true);
});

it('refuses a long password that differs only in its last character', async () => {
  const prefix = 'x'.repeat(199);
  expect(await verifyPassword(`${prefix}b`, await hashPasswordAtMinCost(`${prefix}a`))).toBe(false);
});

it('salts each hash', async () => {
  expect(await hashPasswordAtMinCost('first password')).not.toBe(
    await hashPasswordAtMinCost('first password'),
  );
});

it('accepts an accented letter in either Unicode form', async () => {
  expect(
    await verifyPassword('perche\u0301 no', await hashPasswordAtMinCost('perch\u00e9 no')),
  ).toBe(true);
});
