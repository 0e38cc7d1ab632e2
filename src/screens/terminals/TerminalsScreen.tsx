import type { ReactNode } from 'react';
import { EmptyState, QueryScreen } from '../../components/common';
import { TerminalRow } from '../../components/terminals/TerminalRow';
import { Banner, ListCard, ListSkeleton, Section } from '../../components/ui';
import { usePermissions } from '../../hooks';
import { useTerminals } from '../../hooks/useTerminals';
import type { Terminal } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';

function TerminalsByLocation({ terminals }: { terminals: Terminal[] }): ReactNode {
  const locationNames = new Map(
    terminals.map(({ locationId, locationName }) => [locationId, locationName]),
  );
  return [...locationNames].map(([locationId, locationName]) => (
    <Section key={locationId} title={locationName}>
      <ListCard>
        {terminals
          .filter((terminal) => terminal.locationId === locationId)
          .map((terminal) => (
            <TerminalRow key={terminal.id} terminal={terminal} />
          ))}
      </ListCard>
    </Section>
  ));
}

export default function TerminalsScreen({ navigation }: ScreenProps<'Terminals'>): ReactNode {
  const query = useTerminals();
  const canRequest = usePermissions().hasPermission('terminal.request');
  const requestAction = canRequest
    ? { label: 'Request terminals', onPress: () => navigation.navigate('RequestTerminals') }
    : undefined;
  const terminals = query.data?.items ?? [];
  const shippedCount = terminals.filter(({ status }) => status === 'shipped').length;
  return (
    <QueryScreen
      title="Terminals"
      query={query}
      skeleton={<ListSkeleton />}
      addAction={terminals.length > 0 ? requestAction : undefined}
    >
      {() => (
        <>
          {canRequest && shippedCount > 0 && (
            <Banner
              tone="purple"
              icon="local-shipping"
              title={`${formatCount(shippedCount, 'terminal')} on the way`}
              message="Already here? Activate to start selling."
              onPress={() => navigation.navigate('ActivateTerminal')}
            />
          )}
          <TerminalsByLocation terminals={terminals} />
          {terminals.length === 0 && (
            <EmptyState
              icon="point-of-sale"
              title="No terminals yet"
              message={`${canRequest ? 'Request' : 'Ask an owner or admin to request'} a terminal to take cards at your counter.`}
              action={requestAction}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
