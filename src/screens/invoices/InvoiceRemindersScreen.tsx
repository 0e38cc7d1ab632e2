import type { ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormScreen, QueryGate } from '../../components/common';
import { StepperField, SwitchField } from '../../components/form';
import { Banner, ListCard, Stack } from '../../components/ui';
import {
  useAppNavigation,
  useBusinessMutation,
  useBusinessQuery,
  useFormSubmit,
  useIsOnline,
  useToast,
} from '../../hooks';
import {
  getReminderSettings,
  updateReminderSettings,
  type ReminderSettings,
} from '../../services/api';
import { spacing } from '../../theme';

const TITLE = 'Invoice reminders';
const MAX_DAY_COUNT = 30;
const DEFAULT_DAY_COUNT = 3;

interface ReminderValues {
  remindsBefore: boolean;
  daysBefore: number;
  remindsOnDueDate: boolean;
  remindsAfter: boolean;
  daysAfter: number;
}

interface TimedReminderProps {
  control: Control<ReminderValues>;
  stage: 'Before' | 'After';
  hint: string;
}

function TimedReminder({ control, stage, hint }: TimedReminderProps): ReactNode {
  const isOn = useWatch({ control, name: `reminds${stage}` });
  return (
    <Stack gap="none" style={isOn && styles.expanded}>
      <SwitchField
        control={control}
        name={`reminds${stage}`}
        label={`${stage} the due date`}
        hint={hint}
      />
      {isOn && (
        <StepperField
          control={control}
          name={`days${stage}`}
          label={`Days ${stage.toLowerCase()}`}
          icon="event"
          max={MAX_DAY_COUNT}
        />
      )}
    </Stack>
  );
}

function ReminderForm({ settings }: { settings: ReminderSettings }): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const form = useForm<ReminderValues>({
    defaultValues: {
      remindsBefore: settings.daysBefore !== null,
      daysBefore: settings.daysBefore ?? DEFAULT_DAY_COUNT,
      remindsOnDueDate: settings.remindsOnDueDate,
      remindsAfter: settings.daysAfter !== null,
      daysAfter: settings.daysAfter ?? DEFAULT_DAY_COUNT,
    },
  });
  const save = useBusinessMutation((businessId, body: ReminderSettings) =>
    updateReminderSettings({ path: { businessId }, body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    await save.mutateAsync({
      daysBefore: values.remindsBefore ? values.daysBefore : null,
      remindsOnDueDate: values.remindsOnDueDate,
      daysAfter: values.remindsAfter ? values.daysAfter : null,
    });
    navigation.goBack();
    showToast('Reminders saved');
  });

  return (
    <FormScreen
      title={TITLE}
      background="canvas"
      form={form}
      offlineMessage="Saving needs a connection"
      submit={{ label: 'Save', onPress: submit, disabled: !isOnline }}
    >
      <Banner
        tone="info"
        icon="mail"
        message="We email each reminder once, at 09:00 your time, with the invoice attached. They stop when it’s paid or cancelled."
      />
      <ListCard>
        <TimedReminder control={form.control} stage="Before" hint="Says that it’s due soon" />
        <SwitchField
          control={form.control}
          name="remindsOnDueDate"
          label="On the due date"
          hint="Sent on the morning it’s due"
        />
        <TimedReminder control={form.control} stage="After" hint="Says that it’s overdue" />
      </ListCard>
    </FormScreen>
  );
}

export default function InvoiceRemindersScreen(): ReactNode {
  const query = useBusinessQuery(['reminderSettings'], (businessId) =>
    getReminderSettings({ path: { businessId } }),
  );
  return (
    <QueryGate title={TITLE} query={query}>
      {(settings) => <ReminderForm settings={settings} />}
    </QueryGate>
  );
}

const styles = StyleSheet.create({ expanded: { paddingBottom: spacing.md } });
