import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useDebouncedValue } from '../../state/useDebouncedValue';
import { raisedSurface } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareInput } from './TextField';

const SEARCH_DELAY_MS = 200;

interface SearchFieldProps {
  placeholder: string;
  /** Called when typing pauses, so a keystroke re-renders only this field. Must be stable. */
  onSearch(search: string): void;
  /** Outlined, for use on a sheet. */
  isOutlined?: boolean;
}

export function SearchField({
  placeholder,
  onSearch,
  isOutlined,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  useEffect(() => onSearch(search), [search, onSearch]);

  const Frame = isOutlined ? OutlinedFrame : RaisedFrame;
  return (
    <Frame>
      <Icon icon={Search} />
      <BareInput
        role="searchbox"
        aria-label={t('actions.search')}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {text !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('actions.clearSearch')}
          onPress={() => setText('')}
        />
      )}
    </Frame>
  );
}

const RaisedFrame = styled.View`
  ${raisedSurface}
  flex: 1;
  flex-direction: row;
  align-items: center;
  min-height: 46px;
  gap: 10px;
  padding-left: 14px;
  border-radius: ${({ theme }) => theme.radius.field}px;
`;

const OutlinedFrame = styled(RaisedFrame)`
  border-color: ${({ theme }) => theme.colors.outline};
  box-shadow: none;
`;
