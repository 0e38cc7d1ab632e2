import type { ReactNode } from 'react';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { IconTile, ListRow, Sheet, Stack, type SheetProps } from '../ui';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** False entries are skipped, so that an action can be written as `condition && {…}`. */
  actions: (SheetAction | false)[];
}

/** A menu of actions. It closes when one is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Stack gap="none">
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, tone, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={tone === 'danger' ? 'danger' : undefined}
              subtitle={description}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </Stack>
    </Sheet>
  );
}
