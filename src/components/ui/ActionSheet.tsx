import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import type { Tone } from '../../theme/themes';
import { ActionGrid } from './ActionGrid';
import { IconTile } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetControl } from './Sheet';
import { Column } from './Stack';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  description?: string;
  tone?: Tone;
  /** Runs after the sheet has closed, so it can open a modal or a system sheet. */
  onPress(): void;
}

interface ActionSheetProps extends SheetControl {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  isGrid?: boolean;
}

export function ActionSheet({
  actions,
  isGrid,
  ...sheetProps
}: ActionSheetProps): ReactNode {
  const chosenAction = useRef<SheetAction>(null);

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onHidden={runChosenAction}>
      {isGrid ? (
        <ActionGrid actions={actions} onChoose={chooseAction} />
      ) : (
        <Column>
          {actions.map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.tone === 'danger' ? 'error' : undefined}
              subtitle={action.description}
              leading={
                <IconTile icon={action.icon} tone={action.tone ?? 'info'} />
              }
              trailing={null}
              onPress={() => chooseAction(action)}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
