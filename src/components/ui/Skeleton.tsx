import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Card, ListCard } from './Card';
import { Row, Stack } from './Stack';

const LINE_WIDTHS = ['70%', '55%', '85%', '60%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 12 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const borderRadius = height > 64 ? radii.card : radii.round;
  return <View style={{ width, height, borderRadius, backgroundColor: colors.muted }} />;
}

export function ListSkeleton({ rowCount = 7 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={{ paddingVertical: spacing.md }}>
            <Skeleton width={44} height={44} />
            <Stack flex={1} gap="sm">
              <Skeleton width={LINE_WIDTHS[index % LINE_WIDTHS.length]} />
              <Skeleton width="80%" height={10} />
            </Stack>
            <Skeleton width={60} />
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

export function DetailSkeleton(): ReactNode {
  return (
    <Stack accessible role="progressbar" aria-label="Loading" gap="lg">
      <Stack align="center">
        <Skeleton width={60} height={60} />
        <Skeleton width="55%" height={28} />
        <Skeleton width="35%" />
      </Stack>
      <Card style={{ gap: spacing.xl }}>
        {LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </Card>
    </Stack>
  );
}
