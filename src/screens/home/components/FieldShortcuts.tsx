import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { TouchableCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';

const SHORTCUTS = [
  { route: 'NewOrder', icon: Plus, tone: 'info' },
  { route: 'Scan', icon: ScanLine, tone: 'accent' },
  { route: 'CountSession', icon: ClipboardList, tone: 'success' },
] as const;

export function FieldShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row align="stretch" isWrapping>
      {SHORTCUTS.map(({ route, icon, tone }) => (
        <ShortcutCard key={route} onPress={() => navigation.navigate(route)}>
          <IconTile icon={icon} tone={tone} />
          <Text variant="action">{t(`home.shortcuts.${route}`)}</Text>
        </ShortcutCard>
      ))}
    </Row>
  );
}

const ShortcutCard = styled(TouchableCard)`
  flex-grow: 1;
  min-width: 30%;
  padding: ${({ theme }) => theme.spacing.md}px;
`;
