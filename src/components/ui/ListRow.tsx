import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import styled, { css } from 'styled-components/native/core';
import { Icon } from './Icon';
import { TextColumn, useHasLargeText } from './largeText';
import { Text, type InkColor } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: InkColor;
  subtitle?: string | null;
  leading?: ReactNode;
  /** The default is a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  isChecked,
}: ListRowProps): ReactNode {
  const maxLineCount = useHasLargeText() ? 6 : 3;
  const content = (
    <>
      {leading}
      <TextColumn>
        <Text variant="value" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </TextColumn>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={18} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return <StaticFrame>{content}</StaticFrame>;
  }
  return (
    <TouchableFrame
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
    >
      {content}
    </TouchableFrame>
  );
}

const rowStyle = css`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  justify-content: flex-end;
  min-height: 52px;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.md}px 0;
`;

const StaticFrame = styled.View`
  ${rowStyle}
`;

const TouchableFrame = styled(Touchable)`
  ${rowStyle}
`;
