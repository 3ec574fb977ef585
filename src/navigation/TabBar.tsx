import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { Icon } from '../components/ui/Icon';
import { Footer } from '../components/ui/Screen';
import { Row } from '../components/ui/Stack';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useToggle } from '../state/useToggle';
import type { TabRoutes } from '../types/routes';
import { ModuleMenu } from './ModuleMenu';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: House,
  Orders: Wrench,
  Agenda: CalendarDays,
  Clients: Users,
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const menu = useToggle();
  return (
    <Footer>
      <Row isFlexible gap="xs" role="tablist">
        {(state.routeNames as Array<keyof TabRoutes>).map((name, index) => (
          <TabButton
            key={name}
            icon={TAB_ICONS[name]}
            label={t(`tabs.${name}`)}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
        <TabButton
          icon={LayoutGrid}
          label={t('tabs.More')}
          isSelected={false}
          onPress={menu.open}
        />
      </Row>
      <ModuleMenu isOpen={menu.isOpen} onClose={menu.close} />
    </Footer>
  );
}

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({
  icon,
  label,
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Target role="tab" aria-selected={isSelected} onPress={onPress}>
      <IconPill $isSelected={isSelected}>
        <Icon icon={icon} color={color} size={22} />
      </IconPill>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Target>
  );
}

const Target = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
`;

const IconPill = styled.View<{ $isSelected: boolean }>`
  padding: 5px ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.selectedFill : 'transparent'};
`;
