import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLocked } from '../../hooks/useIsLocked';
import { createStyles, fonts, radii, sizes, spacing, typography, useTheme } from '../../theme';
import { Icon, RadioRow, Text, type ChoiceProps } from '../ui';
import { PickerField, type FieldProps } from './Field';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

function ignoreValue(): void {}

function CloseIcon(): ReactNode {
  return (
    <View accessible role="button" aria-label="Close" style={useStyles().close}>
      <Icon name="close" size={24} />
    </View>
  );
}

function NoMatches(): ReactNode {
  return (
    <Text color="textSubtle" align="center" style={useStyles().noMatches}>
      Nothing to choose from. Check the spelling or your connection.
    </Text>
  );
}

function OptionsModal<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const items = useMemo(
    () => options.map((option) => ({ label: option.label, value: option.value })),
    [options],
  );
  return (
    <DropDownPicker<string>
      open
      setOpen={onClose}
      listMode="MODAL"
      items={items}
      value={value ?? null}
      setValue={ignoreValue}
      containerStyle={styles.container}
      style={styles.hidden}
      showArrowIcon={false}
      modalTitle={label}
      modalTitleStyle={styles.title}
      modalAnimationType="slide"
      modalProps={{ 'aria-label': label }}
      modalContentContainerStyle={[
        styles.modal,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
      searchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
      searchWithRegionalAccents
      searchPlaceholder={`Search ${label.toLowerCase()}`}
      searchPlaceholderTextColor={colors.textSubtle}
      searchContainerStyle={styles.header}
      searchTextInputStyle={styles.searchInput}
      searchTextInputProps={{ role: 'searchbox', 'aria-label': 'Search', autoCorrect: false }}
      flatListProps={{
        keyboardShouldPersistTaps: 'handled',
        automaticallyAdjustKeyboardInsets: true,
        initialNumToRender: 20,
        contentContainerStyle: styles.list,
      }}
      CloseIconComponent={CloseIcon}
      ListEmptyComponent={NoMatches}
      renderListItem={({ value: itemValue }) => {
        const option = options.find((candidate) => candidate.value === itemValue);
        return (
          <>
            {option && (
              <RadioRow
                label={option.label}
                description={option.description}
                isSelected={option.value === value}
                onPress={() => {
                  onChange(option.value);
                  onClose();
                }}
              />
            )}
          </>
        );
      }}
    />
  );
}

export interface SelectOptions {
  placeholder?: string;
  /** Replaces the selected option's label in the closed field. */
  valueText?: string;
}

/** A controlled picker, searchable when the list is long. Forms use `SelectField`. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  valueText,
  ...fieldProps
}: ChoiceProps<Value> & FieldProps & SelectOptions): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isLocked = useIsLocked();
  return (
    <PickerField
      {...fieldProps}
      valueText={valueText ?? options.find((option) => option.value === value)?.label}
      placeholder={placeholder}
      trailingIcon="expand-more"
      onPress={() => {
        Keyboard.dismiss();
        setIsOpen(true);
      }}
    >
      {isOpen && !isLocked && (
        <OptionsModal
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}

const useStyles = createStyles((colors) => ({
  container: { width: 0 },
  hidden: { display: 'none' },
  modal: { flex: 1, backgroundColor: colors.card },
  header: { padding: spacing.sm, paddingLeft: spacing.lg, borderBottomColor: colors.outline },
  title: { ...typography.title, color: colors.heading },
  searchInput: {
    minWidth: 0,
    minHeight: sizes.field,
    borderWidth: 0,
    borderRadius: radii.field,
    fontFamily: fonts.medium,
    fontSize: typography.input.fontSize,
    color: colors.text,
    backgroundColor: colors.field,
  },
  close: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  list: { padding: spacing.sm },
  noMatches: { padding: spacing.xl },
}));
