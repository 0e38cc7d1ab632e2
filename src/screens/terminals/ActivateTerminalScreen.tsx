import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/common';
import { TextField } from '../../components/form';
import { Button, IconTile } from '../../components/ui';
import { DetailHeader } from '../../components/ui/DetailHeader';
import { useFormSubmit, useIsOnline, useToast } from '../../hooks';
import { useActivateTerminal } from '../../hooks/useTerminals';
import type { ScreenProps } from '../../types/routes';

export default function ActivateTerminalScreen({
  route,
  navigation,
}: ScreenProps<'ActivateTerminal'>): ReactNode {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const activation = useActivateTerminal();
  const form = useForm({ defaultValues: { serial: route.params?.serial ?? '' } });
  const submit = useFormSubmit(form, async ({ serial }) => {
    const { id } = await activation.mutateAsync(serial);
    showToast('Terminal activated');
    navigation.popTo('TerminalDetail', { terminalId: id });
  });
  return (
    <FormScreen
      title="Activate a terminal"
      form={form}
      confirmsDiscard={false}
      offlineMessage="Activation needs a connection"
      submit={{ label: 'Activate terminal', onPress: submit, disabled: !isOnline }}
    >
      <DetailHeader
        leading={<IconTile icon="point-of-sale" tone="brand" size={60} isRound />}
        title="Find the label"
        message="It’s on the terminal, with a QR code and a serial number."
      />
      <Button
        variant="secondary"
        icon="qr-code-scanner"
        label="Scan its code"
        onPress={() => navigation.replace('Scan')}
      />
      <TextField
        control={form.control}
        name="serial"
        label="Serial number"
        icon="pin"
        placeholder="Or type it here"
        required="Enter the serial number."
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={60}
        onSubmit={submit}
      />
    </FormScreen>
  );
}
