import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { TextButton, type Action } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { OptionalTouchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole banner a button. Mutually exclusive with `action`. */
  onPress?: () => void;
  action?: Action;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  onPress,
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <OptionalTouchable
      onPress={onPress}
      {...(!onPress && { role: tone === 'danger' ? 'alert' : 'status', 'aria-live': 'polite' })}
      style={[
        styles.banner,
        action && styles.bannerWithAction,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={foreground} />
      <Stack flex={1} gap="none">
        {title && (
          <Text variant="strong" color={foreground}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
        {action && (
          <Row>
            <TextButton {...action} hasArrow color={foreground} />
          </Row>
        )}
      </Stack>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  bannerWithAction: { alignItems: 'flex-start', paddingBottom: spacing.xxs },
});
