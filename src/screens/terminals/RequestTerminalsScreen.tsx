import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { FormScreen, QueryGate } from '../../components/common';
import { useRefetchOnFocus } from '../../components/common/queryStatus';
import { StepperField, TextField } from '../../components/form';
import { LocationField } from '../../components/locations/LocationField';
import { Banner } from '../../components/ui';
import {
  useAppNavigation,
  useBusinessMutation,
  useFormSubmit,
  useIsOnline,
  usePermissions,
  useToast,
} from '../../hooks';
import { useLocations } from '../../hooks/useLocations';
import { useTerminalEligibility } from '../../hooks/useTerminals';
import {
  requestTerminals,
  type RequestTerminalsData,
  type TerminalEligibility,
  type TerminalIneligibility,
} from '../../services/api';
import type { ScreenProps } from '../../types/routes';

const TITLE = 'Request terminals';

const INELIGIBILITY_ACTIONS = {
  verification_not_submitted: { label: 'Start verification', route: 'Verification' },
  verification_in_review: { label: 'See the status', route: 'Verification' },
  verification_rejected: { label: 'See why', route: 'Verification' },
  country_not_approved: null,
  rail_unavailable: null,
} as const;

function IneligibilityBanner({ code, title, message }: TerminalIneligibility): ReactNode {
  const navigation = useAppNavigation();
  const target = usePermissions().hasPermission('business.manage')
    ? INELIGIBILITY_ACTIONS[code]
    : null;
  const action = target && {
    label: target.label,
    onPress: () => navigation.navigate(target.route),
  };
  return <Banner icon="lock" title={title} message={message} action={action ?? undefined} />;
}

interface RequestFormProps {
  eligibility: TerminalEligibility;
  initialLocationId: string;
}

function RequestForm({ eligibility, initialLocationId }: RequestFormProps): ReactNode {
  const { ineligibility, maxQuantity } = eligibility;
  const isDisabled = ineligibility !== null;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const locations = useLocations().data?.items;
  const [requestId] = useState(() => createUuid());
  const form = useForm({
    defaultValues: { locationId: initialLocationId, quantity: 1, deliveryAddress: '' },
  });
  const { control, setValue } = form;

  const onlyLocationId = locations?.length === 1 ? locations[0]?.id : undefined;
  useEffect(() => {
    if (onlyLocationId) setValue('locationId', onlyLocationId, { shouldValidate: true });
  }, [onlyLocationId, setValue]);

  const request = useBusinessMutation((businessId, body: RequestTerminalsData['body']) =>
    requestTerminals({ path: { businessId }, body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    await request.mutateAsync({ ...values, id: requestId });
    showToast('Request sent. We’ll tell you when it’s approved.');
    navigation.popTo('Terminals');
  });

  return (
    <FormScreen
      title={TITLE}
      form={form}
      offlineMessage="Requests need a connection"
      submit={{ label: TITLE, onPress: submit, disabled: isDisabled || !isOnline }}
    >
      {ineligibility && <IneligibilityBanner {...ineligibility} />}
      {!isDisabled && locations?.length === 0 && (
        <Banner
          tone="info"
          icon="storefront"
          title="Add a location first"
          message="Each terminal belongs to a shop, stall or kiosk."
          onPress={() => navigation.navigate('LocationEditor')}
        />
      )}
      <LocationField
        control={control}
        name="locationId"
        required="Choose a location."
        disabled={isDisabled || locations?.length === 0}
      />
      <StepperField
        control={control}
        name="quantity"
        label="Quantity"
        icon="point-of-sale"
        max={maxQuantity}
        disabled={isDisabled}
      />
      <TextField
        control={control}
        name="deliveryAddress"
        label="Delivery address"
        icon="local-shipping"
        placeholder="Street, city"
        required="Enter the delivery address."
        autoComplete="street-address"
        maxLength={200}
        disabled={isDisabled}
        onSubmit={submit}
      />
    </FormScreen>
  );
}

export default function RequestTerminalsScreen({
  route,
}: ScreenProps<'RequestTerminals'>): ReactNode {
  const query = useTerminalEligibility();
  useRefetchOnFocus(query, true);
  return (
    <QueryGate title={TITLE} query={query}>
      {(eligibility) => (
        <RequestForm eligibility={eligibility} initialLocationId={route.params?.locationId ?? ''} />
      )}
    </QueryGate>
  );
}
