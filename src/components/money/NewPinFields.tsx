import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { PasswordField, TextField } from '../form/TextField';
import { Row, Stack } from '../ui';
import { PIN_LENGTH } from './PinPad';

export interface NewPinValues {
  password: string;
  pin: string;
  repeatedPin: string;
}

const PIN_INPUT_PROPS = {
  icon: 'dialpad',
  secureTextEntry: true,
  keyboardType: 'number-pad',
  maxLength: PIN_LENGTH,
  autoComplete: 'off',
  required: 'Enter 4 digits.',
} as const;

export function NewPinFields({ control }: { control: Control<NewPinValues> }): ReactNode {
  return (
    <>
      <PasswordField
        control={control}
        name="password"
        label="Your password"
        required="Enter your password."
      />
      <Row align="flex-start">
        <Stack flex={1}>
          <TextField
            {...PIN_INPUT_PROPS}
            control={control}
            name="pin"
            label="New PIN"
            validate={(pin) => (/^\d{4}$/.test(pin) ? undefined : PIN_INPUT_PROPS.required)}
          />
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
