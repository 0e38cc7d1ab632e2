import { useState, type ReactNode } from 'react';
import { ActionSheet, ListScreen } from '../../components/common';
import { IconButton, Pills, Row, SearchBar, Stack } from '../../components/ui';
import { useConfirm, useSearch, useToast } from '../../hooks';
import {
  useRecipients,
  useRemoveRecipient,
  useStartTransfer,
  useUpdateRecipient,
} from '../../hooks/useRecipients';
import type { Recipient } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { RecipientRow } from './RecipientRow';

const VIEW_OPTIONS = [
  { value: 'recent', label: 'Recent' },
  { value: 'saved', label: 'Saved' },
] as const;

export default function RecipientsScreen({ navigation }: ScreenProps<'Recipients'>): ReactNode {
  const confirm = useConfirm();
  const showToast = useToast();
  const search = useSearch();
  const [view, setView] = useState<'recent' | 'saved'>('recent');
  // The recipient stays set while the sheet closes.
  const [menu, setMenu] = useState<{ recipient: Recipient; isOpen: boolean }>();
  const query = useRecipients({ view, search: search.term });
  const startTransfer = useStartTransfer();
  const updateRecipient = useUpdateRecipient();
  const removeRecipient = useRemoveRecipient();
  const addAction = {
    label: 'Add a recipient',
    onPress: () => navigation.navigate('AddRecipient'),
  };

  async function confirmRemoval({ id, destination }: Recipient): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${destination.name}?`,
      message: 'Past and scheduled transfers to them stay as they are.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeRecipient.mutate(id, () => showToast('Recipient removed'));
  }

  return (
    <ListScreen
      title="Recipients"
      query={query}
      items={query.data?.items}
      isFiltered={Boolean(search.term)}
      onClearFilters={search.clear}
      addAction={addAction}
      empty={{
        icon: 'contacts',
        title: view === 'saved' ? 'No saved recipients' : 'No recipients yet',
        message:
          view === 'saved'
            ? 'Save the people you pay often to keep them here.'
            : 'Everyone you pay appears here, ready for next time.',
        action: addAction,
      }}
      renderRow={(recipient) => (
        <Row gap="none">
          <Stack flex={1}>
            <RecipientRow recipient={recipient} onPress={() => startTransfer(recipient)} />
          </Stack>
          <IconButton
            icon="more-vert"
            color="textSubtle"
            label={`Options for ${recipient.destination.name}`}
            onPress={() => setMenu({ recipient, isOpen: true })}
          />
        </Row>
      )}
    >
      <SearchBar {...search.inputProps} placeholder="Name, bank or handle" />
      <Pills label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {menu && (
        <ActionSheet
          title={menu.recipient.destination.name}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          actions={[
            {
              label: 'Send money',
              icon: 'send',
              tone: 'info',
              onPress: () => startTransfer(menu.recipient),
            },
            {
              label: menu.recipient.isSaved ? 'Remove from saved' : 'Add to saved',
              icon: menu.recipient.isSaved ? 'star-outline' : 'star',
              tone: 'warning',
              onPress: () =>
                updateRecipient.mutate({
                  recipientId: menu.recipient.id,
                  isSaved: !menu.recipient.isSaved,
                }),
            },
            {
              label: 'Remove recipient',
              icon: 'delete',
              tone: 'danger',
              onPress: () => confirmRemoval(menu.recipient),
            },
          ]}
        />
      )}
    </ListScreen>
  );
}
