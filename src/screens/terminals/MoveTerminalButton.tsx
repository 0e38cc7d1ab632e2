import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/common';
import { Button } from '../../components/ui';
import { useAppNavigation, useBusinessMutation, useIsOnline, useToast } from '../../hooks';
import { useLocations } from '../../hooks/useLocations';
import { moveTerminal, type Terminal } from '../../services/api';

export function MoveTerminalButton({ terminal }: { terminal: Terminal }): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const locations = useLocations().data?.items ?? [];
  const relocation = useBusinessMutation((businessId, locationId: string) =>
    moveTerminal({ path: { businessId, terminalId: terminal.id }, body: { locationId } }),
  );
  return (
    <>
      <Button
        variant="secondary"
        label="Move to another location"
        disabled={!isOnline}
        isLoading={relocation.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Move to"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          ...locations
            .filter(({ id }) => id !== terminal.locationId)
            .map(({ id, name, city }) => ({
              label: name,
              description: city,
              icon: 'storefront' as const,
              tone: 'warning' as const,
              onPress: () => relocation.mutate(id, () => showToast(`Moved to ${name}`)),
            })),
          {
            label: 'Add a location',
            icon: 'add',
            onPress: () => navigation.navigate('LocationEditor'),
          },
        ]}
      />
    </>
  );
}
