import { z } from 'zod';
import { newBusinessSchema } from '../businesses/businesses.schemas.js';
import { createLineSchema, emailSchema } from '../common/schemas.js';
import { currentPasswordSchema, newPasswordSchema } from '../users/users.schemas.js';

export const codeSchema = z
  .string('Enter the 6-digit code.')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

const deviceNameSchema = createLineSchema(100, 'Enter a device name.').default('Unknown device');

export const signUpSchema = newBusinessSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});
export type SignUp = z.output<typeof signUpSchema>;

/** Repeats the details, so that a code can never activate a password that someone else chose. */
export const verifySignUpSchema = signUpSchema.extend({
  code: codeSchema,
  deviceName: deviceNameSchema,
});
export type VerifySignUp = z.output<typeof verifySignUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  deviceName: deviceNameSchema,
});
export type SignIn = z.output<typeof signInSchema>;

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });
export type SessionToken = z.input<typeof sessionTokenSchema>;
