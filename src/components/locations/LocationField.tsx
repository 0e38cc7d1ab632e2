import { useMemo, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocations } from '../../hooks/useLocations';
import { SelectField } from '../form';
import type { FormFieldProps } from '../form/Field';

const NO_LOCATION = { value: '', label: 'No location' };

/**
 * The form value is a location's id, or '' for none. Without `required`, the field offers "No
 * location" and is hidden while the business has no locations.
 */
export function LocationField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values, string>, 'label'>,
): ReactNode {
  const locations = useLocations().data?.items;
  const isOptional = props.required === undefined;
  const options = useMemo(
    () => [
      ...(isOptional ? [NO_LOCATION] : []),
      ...(locations ?? []).map(({ id, name, city }) => ({
        value: id,
        label: name,
        description: city,
      })),
    ],
    [isOptional, locations],
  );
  if (isOptional && !locations?.length) return null;
  return (
    <SelectField
      label="Location"
      icon="storefront"
      placeholder="Choose a location"
      options={options}
      {...props}
    />
  );
}
