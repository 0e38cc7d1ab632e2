import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../hooks';
import type { PendingRequest } from '../../services/moneyRequest';
import { Button, Sheet, Spinner, Text } from '../ui';

/** Shown while the outcome of `request` is unknown. Closing it does not stop the check. */
export function CheckingSheet({ request }: { request: PendingRequest | null }): ReactNode {
  const isOnline = useIsOnline();
  const [dismissedKey, setDismissedKey] = useState<string>();
  if (!request) return null;

  const dismiss = (): void => setDismissedKey(request.key);
  return (
    <Sheet
      title="Checking…"
      titleAlign="center"
      isOpen={request.key !== dismissedKey}
      onClose={dismiss}
    >
      <Spinner size="large" />
      <Text variant="rowTitle" align="center">
        {request.summary}
      </Text>
      <Text color="textSubtle" align="center">
        This may have gone through, so don’t send it again.{' '}
        {isOnline ? 'We’re finding out now.' : 'We’ll find out as soon as you’re back online.'}
      </Text>
      <Button variant="secondary" label="Keep checking in the background" onPress={dismiss} />
    </Sheet>
  );
}
