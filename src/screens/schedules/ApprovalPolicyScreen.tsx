import type { ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { FormScreen, QueryGate } from '../../components/common';
import { AmountField, CurrencyField, SwitchField } from '../../components/form';
import { Banner, Button, Card, Row, Section, Text, TextButton } from '../../components/ui';
import {
  useAppNavigation,
  useBusiness,
  useFormSubmit,
  useIsOnline,
  usePinPrompt,
  useReference,
  useToast,
} from '../../hooks';
import { useApprovalPolicy, useUpdateApprovalPolicy } from '../../hooks/useApprovals';
import type { ApprovalPolicy } from '../../services/api';

const TITLE = 'Approval policy';

function PolicyForm({
  policy: { isInEffect, ...defaultValues },
}: {
  policy: ApprovalPolicy;
}): ReactNode {
  const navigation = useAppNavigation();
  const { baseCurrency } = useBusiness();
  const { currencies } = useReference();
  const isOnline = useIsOnline();
  const promptPin = usePinPrompt();
  const showToast = useToast();
  const updatePolicy = useUpdateApprovalPolicy();
  const form = useForm({ defaultValues });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'thresholds' });
  const usedCodes = useWatch({ control, name: 'thresholds' }).map(({ currency }) => currency);
  const unusedCodes = currencies
    .map(({ code }) => code)
    .filter((code) => !usedCodes.includes(code));
  const nextCode = unusedCodes.includes(baseCurrency) ? baseCurrency : unusedCodes[0];

  const submit = useFormSubmit(form, async (values) => {
    const savedPolicy = await promptPin({
      summary: 'Change the approval policy',
      submit: (pin) => updatePolicy.mutateAsync({ ...values, pin }),
    });
    if (!savedPolicy) return;
    showToast('Approval policy saved');
    navigation.goBack();
  });

  return (
    <FormScreen
      title={TITLE}
      form={form}
      offlineMessage="Changing the policy needs a connection"
      submit={{ label: 'Save policy', onPress: submit, disabled: !isOnline }}
    >
      <Text color="textSubtle">
        Choose when a second person must approve before money leaves. Owners and approvers are
        emailed about each change.
      </Text>
      {!isInEffect && (
        <Banner
          icon="group-add"
          title="Not in effect yet"
          message="It applies once two people can approve. Invite an Admin or Finance member."
        />
      )}
      <Card>
        <SwitchField
          control={control}
          name="isRequiredForSchedules"
          label="Every scheduled transfer"
          hint="Approved once, when it’s set up or edited"
        />
      </Card>
      <Section title="Large amounts">
        <Text variant="secondary">
          Transfers, withdrawals and schedules of this amount or more.
        </Text>
        {fields.map((field, index) => {
          const currency = usedCodes[index] ?? field.currency;
          return (
            <Card key={field.id}>
              <CurrencyField
                control={control}
                name={`thresholds.${index}.currency`}
                label="Currency"
                codes={[currency, ...unusedCodes]}
              />
              <AmountField
                control={control}
                name={`thresholds.${index}.amountMinor`}
                label="Needs approval from"
                currency={currency}
                required="Enter an amount."
              />
              <Row justify="flex-end">
                <TextButton
                  label="Remove"
                  color="danger"
                  accessibilityLabel={`Remove the ${currency} limit`}
                  onPress={() => remove(index)}
                />
              </Row>
            </Card>
          );
        })}
        {nextCode && (
          <Button
            variant="secondary"
            icon="add"
            label="Add a limit"
            onPress={() => append({ currency: nextCode, amountMinor: 0 })}
          />
        )}
      </Section>
    </FormScreen>
  );
}

export default function ApprovalPolicyScreen(): ReactNode {
  return (
    <QueryGate title={TITLE} query={useApprovalPolicy()}>
      {(policy) => <PolicyForm policy={policy} />}
    </QueryGate>
  );
}
