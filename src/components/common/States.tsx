import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks';
import { ApiError, getErrorMessage, hasErrorCode } from '../../services/api';
import { spacing, type Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { Button, IconTile, Stack, Text, type Action } from '../ui';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'brand',
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={60} isRound />
      <Stack gap="xs" style={styles.text}>
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSubtle" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Stack>
  );
}

export function NoResultsState({ onClear }: { onClear?: () => void }): ReactNode {
  return (
    <EmptyState
      icon="search-off"
      tone="info"
      title="Nothing matches"
      message="Try another search or fewer filters."
      action={onClear && { label: 'Show all', onPress: onClear }}
    />
  );
}

export function NoPermissionState({
  message = 'Ask an owner or admin to change your role.',
}: {
  message?: string;
}): ReactNode {
  return (
    <EmptyState icon="lock" tone="warning" title="Your role can’t open this" message={message} />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const status = error instanceof ApiError ? error.status : null;
  const message = getErrorMessage(error);
  if (status === 403) return <NoPermissionState message={message} />;
  if (hasErrorCode(error, 'rail_unavailable'))
    return (
      <EmptyState icon="hourglass-empty" tone="info" title="Not available yet" message={message} />
    );
  if (status === 404)
    return (
      <EmptyState
        icon="search-off"
        tone="info"
        title="This isn’t here any more"
        message={message}
      />
    );
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title="We couldn’t load this"
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface NoDataStateProps {
  query: { error: Error | null; refetch: () => unknown };
  skeleton: ReactNode;
}

/** What a query without data shows: the offline state, its error, or `skeleton`. */
export function NoDataState({ query, skeleton }: NoDataStateProps): ReactNode {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="info"
        title="Not saved on this phone"
        message="This will load by itself when you’re back online."
      />
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    skeleton
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.xl },
  text: { maxWidth: 300 },
});
