import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet, type SheetControl } from './Sheet';
import { Column } from './Stack';

export interface SheetOption<Value> extends Option<Value> {
  description?: string | null;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends SheetControl {
  title: string;
  subtitle?: string;
  options: ReadonlyArray<SheetOption<Value>>;
  value: Value | undefined;
  onChange(value: Value): void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup">
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isChecked={option.value === value}
            trailing={
              option.value === value ? (
                <Icon icon={Check} color="primary" />
              ) : null
            }
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
