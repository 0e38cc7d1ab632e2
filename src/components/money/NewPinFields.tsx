import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { CurrentPasswordField } from '../auth/CredentialFields';
import { TextField } from '../form/TextField';
import { Row, Stack } from '../ui';
import { PIN_LENGTH } from './PinPad';

export interface NewPinValues {
  password: string;
  currentPin: string;
  pin: string;
  repeatedPin: string;
}

export const EMPTY_PIN_VALUES: NewPinValues = {
  password: '',
  currentPin: '',
  pin: '',
  repeatedPin: '',
};

const LENGTH_MESSAGE = `Enter ${PIN_LENGTH} digits.`;

const PIN_INPUT_PROPS = {
  icon: 'dialpad',
  placeholder: `${PIN_LENGTH} digits`,
  secureTextEntry: true,
  keyboardType: 'number-pad',
  maxLength: PIN_LENGTH,
  autoComplete: 'off',
  required: LENGTH_MESSAGE,
  validate: (pin: string) => (/^\d{4}$/.test(pin) ? undefined : LENGTH_MESSAGE),
} as const;

interface NewPinFieldsProps {
  control: Control<NewPinValues>;
  /** The field that authorizes the new PIN. */
  credential?: 'password' | 'currentPin';
}

export function NewPinFields({ control, credential = 'password' }: NewPinFieldsProps): ReactNode {
  return (
    <>
      {credential === 'password' ? (
        <CurrentPasswordField control={control} name="password" label="Your password" />
      ) : (
        <TextField {...PIN_INPUT_PROPS} control={control} name="currentPin" label="Current PIN" />
      )}
      <Row align="flex-start">
        <Stack flex={1}>
          <TextField {...PIN_INPUT_PROPS} control={control} name="pin" label="New PIN" />
        </Stack>
        <Stack flex={1}>
          <TextField
            {...PIN_INPUT_PROPS}
            control={control}
            name="repeatedPin"
            label="Repeat PIN"
            validate={(repeatedPin, { pin }) =>
              repeatedPin === pin ? undefined : 'The PINs don’t match.'
            }
          />
        </Stack>
      </Row>
    </>
  );
}
