import type { ReactElement } from 'react';
import type { Tone } from '../theme/colors';
import { ActionRow } from './ActionRow';
import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import type { IconName } from './Icon';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onDismiss: () => void;
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onDismiss }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <RowGroup>
        {actions.map((action) => (
          <ActionRow
            key={action.label}
            {...action}
            trailingIcon={null}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
