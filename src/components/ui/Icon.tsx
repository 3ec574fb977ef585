import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native/core';
import type { Tone } from '../../theme/themes';
import { resolveInkColor, type InkColor } from './Text';

interface IconProps {
  icon: LucideIcon;
  color?: InkColor;
  size?: number;
  isSmall?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'secondaryText',
  size,
  isSmall,
}: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={resolveInkColor(theme, color)}
        size={size ?? (isSmall ? theme.size.smallIcon : theme.size.icon)}
        strokeWidth={theme.iconStrokeWidth}
      />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size,
}: IconTileProps): ReactNode {
  const theme = useTheme();
  const tileSize = size ?? theme.size.tile;
  return (
    <Tile
      style={{
        width: tileSize,
        height: tileSize,
        backgroundColor: theme.tones[tone].fill,
      }}
    >
      <Icon icon={icon} color={tone} size={tileSize / 2} />
    </Tile>
  );
}

const Tile = styled.View`
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.field}px;
`;
