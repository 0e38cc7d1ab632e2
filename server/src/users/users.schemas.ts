import { z } from 'zod';
import { KYC_STATUSES } from '../businesses/businesses.tables.js';
import { permissionSchema } from '../common/permissions.js';
import {
  allowBlank,
  countrySchema,
  createLineSchema,
  currencySchema,
  pinSchema,
} from '../common/schemas.js';

export const newPasswordSchema = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(128);

export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(128);

const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().nullable(),
    phone: z.string().nullable(),
    hasPin: z.boolean(),
  })
  .meta({ id: 'User' });

const memberBusinessSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    handle: z.string(),
    country: z.string(),
    baseCurrency: currencySchema,
    timeZone: z.string(),
    isAgent: z.boolean(),
    kycStatus: z.enum(KYC_STATUSES),
    roleName: z.string(),
    permissions: z.array(permissionSchema),
  })
  .meta({ id: 'MemberBusiness' });

export const meSchema = z
  .object({ user: userSchema, businesses: z.array(memberBusinessSchema) })
  .meta({ id: 'Me' });
export type Me = z.input<typeof meSchema>;

export const profileSchema = z.object({
  displayName: createLineSchema(100, 'Enter your name.'),
  phone: allowBlank(z.string().max(40)),
  /** The country of a `phone` that has no country calling code. */
  phoneCountry: countrySchema.optional(),
});
export type Profile = z.output<typeof profileSchema>;

export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });
export type PasswordConfirmation = z.output<typeof passwordConfirmationSchema>;

export const pinConfirmationSchema = z.object({ pin: pinSchema });
export type PinConfirmation = z.output<typeof pinConfirmationSchema>;

/** `remainingSeconds` is 0 while the PIN is not locked. */
export const pinLockSchema = z.object({ remainingSeconds: z.int() }).meta({ id: 'PinLock' });
export type PinLock = z.input<typeof pinLockSchema>;

export const pinChangeSchema = z.object({ currentPin: pinSchema, pin: pinSchema });
export type PinChange = z.output<typeof pinChangeSchema>;

export const setPinSchema = z.object({ password: currentPasswordSchema, pin: pinSchema });
export type SetPin = z.output<typeof setPinSchema>;
