import {useRef} from 'react';
import {BottomSheet} from './BottomSheet';
import {ListRow, type ListRowProps} from './ListRow';

export interface SheetAction extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDestructive'
> {
  onSelect(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  actions: SheetAction[];
}

/** Runs the selected action once the sheet has closed, so that the action can present a modal. */
export function ActionSheet({isOpen, onClose, title, actions}: ActionSheetProps) {
  const selectedAction = useRef<(() => void) | null>(null);

  function runSelectedAction(): void {
    selectedAction.current?.();
    selectedAction.current = null;
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} onClosed={runSelectedAction} title={title}>
      {actions.map(({onSelect, ...row}) => (
        <ListRow
          key={row.label}
          {...row}
          onPress={() => {
            selectedAction.current = onSelect;
            onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}
