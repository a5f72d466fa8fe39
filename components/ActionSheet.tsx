import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppSheet } from './AppSheet';
import type { IconName } from './Icon';
import { ListItem } from './ListItem';

export interface SheetAction {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu within reach of the thumb. Choosing an action calls `onClose`, then its `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <AppSheet {...sheetProps}>
      <View>
        {actions.map(({ isDestructive, onPress, ...itemProps }, index) => (
          <ListItem
            key={itemProps.title}
            {...itemProps}
            color={isDestructive ? 'error' : 'primary'}
            trailing={null}
            hasDivider={index < actions.length - 1}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </AppSheet>
  );
}
