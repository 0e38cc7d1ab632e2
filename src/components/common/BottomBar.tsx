import { CommonActions, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOTTOM_BAR_ENTRIES, type Entry } from '../../constants/entries';
import { useAppNavigation, useOpenRoute, usePermissions } from '../../hooks';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

export function BottomBar(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const openRoute = useOpenRoute();
  const currentRouteName = useRoute().name;
  const entries = usePermissions().filterPermitted(BOTTOM_BAR_ENTRIES);

  /** Home stays at the bottom of the stack, so Android's back button returns to it. */
  function switchTo({ route }: Entry): void {
    if (route === currentRouteName) return;
    navigation.dispatch((state) => {
      const routes = [
        { name: 'Home', key: state.routes[0]?.key },
        ...(route === 'Home' ? [] : [{ name: route }]),
      ];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {entries.map((entry) => {
        if (entry.isRaised) {
          return (
            <Touchable
              key={entry.route}
              aria-label={entry.label}
              onPress={() => openRoute(entry.route)}
              style={styles.raised}
            >
              <Icon name={entry.icon} size={26} color="accentOnInverse" />
            </Touchable>
          );
        }
        const isCurrent = entry.route === currentRouteName;
        const color = isCurrent ? 'brand' : 'textSubtle';
        return (
          <Touchable
            key={entry.route}
            aria-label={entry.label}
            accessibilityState={{ selected: isCurrent }}
            onPress={() => switchTo(entry)}
            style={styles.item}
          >
            <Icon name={entry.icon} size={24} color={color} />
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {entry.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
  item: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.field,
    paddingTop: spacing.sm,
  },
  label: { letterSpacing: -0.3 },
  raised: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
