import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconTile, ListCard, ListRow } from '../../components/ui';
import { createStyles, FixedColorScheme, radii, spacing } from '../../theme';

const PAYMENTS = [
  {
    title: 'Bello Interiors',
    subtitle: 'Invoice INV-0042',
    value: '+₦182,750',
    caption: '09:14',
    icon: 'receipt-long',
    tone: 'brand',
    rotation: '-3deg',
  },
  {
    title: 'Hannah Weber',
    subtitle: 'Payment link',
    value: '+€240',
    caption: 'Now',
    icon: 'link',
    tone: 'info',
    rotation: '2deg',
  },
  {
    title: 'Visa •••• 4821',
    subtitle: 'Tap to Pay',
    value: '+₦12,500',
    caption: '08:52',
    icon: 'contactless',
    tone: 'purple',
    rotation: '-2deg',
  },
] as const;

const MIN_HEIGHT_FOR_ALL_CARDS = 720;

export function WelcomeIllustration(): ReactNode {
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_ALL_CARDS;
  return (
    <View aria-hidden style={styles.illustration}>
      {isTall && <View style={[styles.glow, styles.outerGlow]} />}
      {isTall && <View style={[styles.glow, styles.innerGlow]} />}
      <FixedColorScheme value="light">
        {PAYMENTS.slice(0, isTall ? undefined : 1).map(({ icon, tone, rotation, ...rowProps }) => (
          <View
            key={rowProps.title}
            style={{ alignSelf: 'stretch', transform: [{ rotate: rotation }] }}
          >
            <ListCard>
              <ListRow
                {...rowProps}
                valueColor="brand"
                leading={<IconTile icon={icon} tone={tone} />}
              />
            </ListCard>
          </View>
        ))}
      </FixedColorScheme>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  glow: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    opacity: 0.06,
  },
  outerGlow: { width: 330, height: 330 },
  innerGlow: { width: 270, height: 270 },
}));
