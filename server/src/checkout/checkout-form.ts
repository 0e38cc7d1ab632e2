import { z } from 'zod';
import { CURRENCIES, formatAmount } from '../common/currencies.js';
import { allowBlank, createLineSchema, emailSchema } from '../common/schemas.js';
import { parseInput } from '../common/validation.pipe.js';
import { parseAmount } from '../portable/money-text.js';
import type { PaymentMethod } from '../rail/payment-rail.js';
import type { Payable } from './payable.js';

/** Longer than every valid value, and short enough to repeat in the page. */
const MAX_TYPED_LENGTH = 300;

const typedTextSchema = z
  .string()
  .catch('')
  .transform((text) => text.slice(0, MAX_TYPED_LENGTH));

const fieldsSchema = z.looseObject({}).catch({});

const formValuesSchema = z.object({
  idempotencyKey: typedTextSchema,
  /** The amount in minor units that the page showed, where the payer cannot change it. */
  shownAmountMinor: typedTextSchema,
  amount: typedTextSchema,
  name: typedTextSchema,
  email: typedTextSchema,
  method: typedTextSchema,
});

/** The form's fields as the payer typed them. */
export type FormValues = z.output<typeof formValuesSchema>;

/** Never fails: a field that is missing or is not text reads as empty. */
export function readFormValues(body: unknown): FormValues {
  return formValuesSchema.parse(fieldsSchema.parse(body));
}

interface CheckoutInput {
  amount: number;
  name: string | null;
  email: string | null;
  method: PaymentMethod;
}

function createAmountSchema(payable: Payable): z.ZodType<number> {
  const { amountMinor: dueMinor, currency } = payable;
  return z.string().transform((text, context) => {
    if (!payable.isAmountEditable && dueMinor !== null) {
      return dueMinor;
    }
    const parsed = parseAmount(text, CURRENCIES[currency]);
    if (!parsed.isValid) {
      context.addIssue(parsed.message);
      return z.NEVER;
    }
    if (parsed.amountMinor === 0) {
      context.addIssue('The amount must be more than zero.');
    } else if (dueMinor !== null && parsed.amountMinor > dueMinor) {
      context.addIssue(`That’s more than the ${formatAmount(dueMinor, currency)} due.`);
    }
    return parsed.amountMinor;
  });
}

/** Many people pay one link, so the merchant needs a name to tell their payments apart. */
export function isNameRequired(payable: Payable): boolean {
  return payable.source === 'link';
}

/** Converts `values` to an attempt's input, or throws a 422 problem with each field's error. */
export function parseCheckoutForm(
  values: FormValues,
  payable: Payable,
  methods: PaymentMethod[],
): CheckoutInput {
  const nameSchema = createLineSchema(100, 'Enter your name.');
  const schema = z.object({
    amount: createAmountSchema(payable),
    name: isNameRequired(payable) ? nameSchema : allowBlank(nameSchema),
    email: allowBlank(emailSchema),
    method: z.enum(methods, 'Choose how to pay.'),
  });
  return parseInput(schema, values);
}
