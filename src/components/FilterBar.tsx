import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useToggle } from '../state/useToggle';
import { Chip, ChipRow } from './ui/Chip';
import { OptionSheet, type SheetOption } from './ui/OptionSheet';
import { SearchField } from './ui/SearchField';
import { Column, Gutter, Row } from './ui/Stack';

export interface SearchState {
  text: string;
  setText(text: string): void;
  clear(): void;
  /** Changes on `clear`, to reset the field's own text. */
  fieldKey: number;
}

export function useSearch(): SearchState {
  const [text, setText] = useState('');
  const [fieldKey, setFieldKey] = useState(0);
  return { text, setText, fieldKey, clear: () => setFieldKey(key => key + 1) };
}

interface FilterBarProps extends PropsWithChildren {
  search: SearchState;
  placeholder: string;
  /** A button beside the search field. */
  trailing?: ReactNode;
  isOnSheet?: boolean;
}

/** A search field, and its children as a row of chips. */
export function FilterBar({
  search,
  placeholder,
  trailing,
  isOnSheet,
  children,
}: FilterBarProps): ReactNode {
  return (
    <Column gap="xs">
      <Gutter>
        <Row>
          <SearchField
            key={search.fieldKey}
            placeholder={placeholder}
            onSearch={search.setText}
            isOutlined={isOnSheet}
          />
          {trailing}
        </Row>
      </Gutter>
      <ChipRow>{children}</ChipRow>
    </Column>
  );
}

interface FilterChipProps<Value> {
  label: string;
  /** The option that turns the filter off. */
  anyLabel: string;
  options: Array<SheetOption<Value>>;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterChip<Value extends string>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const sheet = useToggle();
  const selected = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selected ? `${label} · ${selected.label}` : label}
        isSelected={Boolean(selected)}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet<Value | undefined>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
