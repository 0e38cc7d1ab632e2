import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { StatusBadge, type Status } from './StatusBadge';
import { Text } from './Text';
import { OptionalTouchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Maximum number of lines of `subtitle`. */
  subtitleLineCount?: number;
  /** An `Avatar` or an `IconTile`. */
  leading?: ReactNode;
  /** Usually a formatted amount. */
  value?: string;
  valueColor?: ColorName;
  /** Shown under `value`. Takes precedence over `caption`. */
  status?: Status;
  caption?: string;
  /** Defaults to a chevron on a pressable row that has nothing else at its end. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 2,
  leading,
  value,
  valueColor,
  status,
  caption,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const annotation = status ? (
    <StatusBadge {...status} />
  ) : (
    caption && <Text variant="secondary">{caption}</Text>
  );
  const hasChevron = onPress && trailing === undefined && !value && !annotation;
  return (
    <OptionalTouchable onPress={onPress} style={styles.row}>
      {leading}
      <Stack flex={1} gap="xxs">
        <Row gap="sm" align="flex-start" justify="flex-end" style={styles.titleLine}>
          <Text variant="rowTitle" color={titleColor} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {value && (
            <Text variant="rowTitle" color={valueColor} isTabular maxFontSizeMultiplier={1.3}>
              {value}
            </Text>
          )}
        </Row>
        {(subtitle || (value && annotation)) && (
          <Row gap="sm" align="flex-start">
            <Text variant="secondary" numberOfLines={subtitleLineCount} style={styles.fill}>
              {subtitle}
            </Text>
            {value && annotation}
          </Row>
        )}
      </Stack>
      {!value && annotation}
      {hasChevron ? <Icon name="chevron-right" color="textSubtle" /> : trailing}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  // A value that would leave the title less than its basis moves to the next line.
  titleLine: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 76, minWidth: 0 },
  fill: { flex: 1, minWidth: 0 },
});
