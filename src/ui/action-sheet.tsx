import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowList } from './card';
import type { IconComponent } from './icon';
import { Row } from './row';
import { Sheet, SheetBody } from './sheet';

export interface SheetAction {
  readonly label: string;
  readonly description?: string;
  readonly icon: IconComponent;
  readonly onPress: () => void;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

interface ActionSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly onClose: () => void;
  readonly actions: readonly SheetAction[];
  /** Shown above the actions. */
  readonly children?: ReactNode;
}

/** A menu. Choosing an action calls `onClose` and then the action's `onPress`. */
export function ActionSheet({ isOpen, title, onClose, actions, children }: ActionSheetProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <SheetBody>
        {children}
        <View>
          <RowList>
            {actions.map((action) => (
              <Row
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                titleColor={action.isDestructive ? 'negative' : 'textPrimary'}
                isDisabled={action.isDisabled}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ))}
          </RowList>
        </View>
      </SheetBody>
    </Sheet>
  );
}
