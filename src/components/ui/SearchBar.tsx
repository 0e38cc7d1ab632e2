import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { createStyles, fonts, radii, sizes, spacing, typography, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

const MAX_SEARCH_LENGTH = 100;

interface SearchBarProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  onFilterPress?: () => void;
  activeFilterCount?: number;
}

export function SearchBar({
  value,
  onChangeText,
  placeholder,
  onFilterPress,
  activeFilterCount,
}: SearchBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      <View style={styles.box}>
        <Icon name="search" color="textSubtle" />
        <TextInput
          role="searchbox"
          aria-label="Search"
          value={value}
          onChangeText={onChangeText}
          placeholder={placeholder}
          placeholderTextColor={colors.textSubtle}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            color="textSubtle"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {onFilterPress && (
        <IconButton
          variant="filled"
          icon="tune"
          label="Filters"
          badgeCount={activeFilterCount}
          onPress={onFilterPress}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
}));
