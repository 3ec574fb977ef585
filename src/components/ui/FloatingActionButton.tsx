import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { useContext, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native/core';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingActionButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactNode {
  const { radius, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  // The tab bar's rounded top overlaps the screen by its radius.
  const bottom = spacing.lg + (isAboveTabBar ? radius.bar : insets.bottom);
  return (
    <Frame aria-label={label} onPress={onPress} style={{ bottom }}>
      <Icon icon={Plus} color="onSummary" size={28} />
    </Frame>
  );
}

const Frame = styled(Touchable)`
  position: absolute;
  right: ${({ theme }) => theme.spacing.lg}px;
  width: ${({ theme }) => theme.size.floatingButton}px;
  height: ${({ theme }) => theme.size.floatingButton}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-image: ${({ theme }) => theme.gradients.summary};
  box-shadow: ${({ theme }) => theme.shadows.primary};
`;
