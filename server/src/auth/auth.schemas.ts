import { z } from 'zod';
import { newBusinessSchema } from '../businesses/businesses.schemas.js';
import { createLineSchema, emailSchema, timestampSchema } from '../common/schemas.js';
import { currentPasswordSchema, newPasswordSchema, setPinSchema } from '../users/users.schemas.js';

export const codeSchema = z
  .string('Enter the 6-digit code.')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

const deviceNameSchema = createLineSchema(100, 'Enter a device name.').default('Unknown device');

export const signInCodeRequestSchema = z.object({ email: emailSchema });
export type SignInCodeRequest = z.output<typeof signInCodeRequestSchema>;

export const codeSignInSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  deviceName: deviceNameSchema,
});
export type CodeSignIn = z.output<typeof codeSignInSchema>;

/** Requests a code. `password` is only validated, so that its error shows before the code step. */
export const newCredentialsSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export type NewCredentials = z.output<typeof newCredentialsSchema>;

/** Repeats `password`, so that a code can never activate a password that someone else chose. */
export const verifyCredentialsSchema = codeSignInSchema.extend(newCredentialsSchema.shape);
export type VerifyCredentials = z.output<typeof verifyCredentialsSchema>;

export const signUpSchema = newCredentialsSchema.extend(newBusinessSchema.shape);
export type SignUp = z.output<typeof signUpSchema>;

export const verifySignUpSchema = verifyCredentialsSchema.extend(newBusinessSchema.shape);
export type VerifySignUp = z.output<typeof verifySignUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  deviceName: deviceNameSchema,
});
export type SignIn = z.output<typeof signInSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const pinResetSchema = setPinSchema.extend({ code: codeSchema });
export type PinReset = z.output<typeof pinResetSchema>;

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });
export type SessionToken = z.input<typeof sessionTokenSchema>;

const deviceSessionSchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string(),
    isCurrent: z.boolean(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema,
  })
  .meta({ id: 'DeviceSession' });

export const sessionListSchema = z.object({ items: z.array(deviceSessionSchema) });
export type SessionList = z.input<typeof sessionListSchema>;
