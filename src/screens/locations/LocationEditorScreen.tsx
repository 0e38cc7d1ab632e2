import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen, QueryGate, Screen } from '../../components/common';
import { TextField } from '../../components/form';
import { Button } from '../../components/ui';
import {
  useAppNavigation,
  useBusinessMutation,
  useConfirm,
  useFormSubmit,
  useIsOnline,
  useToast,
} from '../../hooks';
import { useLocations } from '../../hooks/useLocations';
import { createLocation, deleteLocation, updateLocation, type Location } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { LocationNotFound } from './LocationNotFound';

const EDIT_TITLE = 'Edit location';

function LocationForm({ location }: { location?: Location }): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const form = useForm({
    defaultValues: { name: location?.name ?? '', city: location?.city ?? '' },
  });
  const saving = useBusinessMutation((businessId, body: Omit<Location, 'id'>) =>
    location
      ? updateLocation({ path: { businessId, locationId: location.id }, body })
      : createLocation({ path: { businessId }, body }),
  );
  const deletion = useBusinessMutation((businessId, locationId: string) =>
    deleteLocation({ path: { businessId, locationId } }),
  );

  const submit = useFormSubmit(form, async (values) => {
    await saving.mutateAsync(values);
    showToast('Location saved');
    navigation.goBack();
  });

  // As a submission, a refusal stays visible in the footer, and leaving asks no second question.
  const submitDeletion = useFormSubmit(form, async () => {
    if (!location) return;
    await deletion.mutateAsync(location.id);
    showToast('Location deleted');
    navigation.popTo('Locations');
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${location?.name}?`,
      message: 'Past payments keep this location. It can’t be chosen for new ones.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset();
    await submitDeletion();
  }

  return (
    <FormScreen
      title={location ? EDIT_TITLE : 'New location'}
      form={form}
      offlineMessage="Saving a location needs a connection"
      submit={{ label: 'Save location', onPress: submit, disabled: !isOnline }}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon="storefront"
        placeholder="Main shop"
        required="Enter a name for this location."
        maxLength={60}
        autoFocus={!location}
      />
      <TextField
        control={form.control}
        name="city"
        label="Town or city"
        icon="location-city"
        required="Enter the town or city."
        maxLength={60}
        autoCapitalize="words"
        onSubmit={submit}
      />
      {location && (
        <Button
          variant="dangerSecondary"
          icon="delete-outline"
          label="Delete location"
          disabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}

export default function LocationEditorScreen({ route }: ScreenProps<'LocationEditor'>): ReactNode {
  const query = useLocations();
  const locationId = route.params?.locationId;
  if (!locationId) return <LocationForm />;
  return (
    <QueryGate title={EDIT_TITLE} query={query}>
      {({ items }) => {
        const location = items.find(({ id }) => id === locationId);
        return location ? (
          <LocationForm location={location} />
        ) : (
          <Screen title={EDIT_TITLE}>
            <LocationNotFound />
          </Screen>
        );
      }}
    </QueryGate>
  );
}
