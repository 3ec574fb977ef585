import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../../auth/useFormatter';
import { TouchableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { Dashboard, DashboardSales } from '../../../http/generated';

export function DayFigures({
  dashboard,
  sales,
}: {
  dashboard: Dashboard;
  sales: DashboardSales;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { averageTicketCents } = sales;
  return (
    <Row align="stretch" isWrapping>
      <Figure
        label={t('home.ordersToday')}
        value={String(dashboard.orderCount)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Orders' })}
      />
      <Figure
        label={t('home.averageTicket')}
        value={
          averageTicketCents === null ? '—' : formatMoney(averageTicketCents)
        }
        onPress={() => navigation.navigate('Sales')}
      />
      <Figure
        label={t('home.lockedOrders')}
        value={String(dashboard.stalledOrderCount)}
        isAlarming={dashboard.stalledOrderCount > 0}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Orders',
            params: { attention: 'stalled' },
          })
        }
      />
    </Row>
  );
}

interface FigureProps {
  label: string;
  value: string;
  isAlarming?: boolean;
  onPress(): void;
}

function Figure({ label, value, isAlarming, onPress }: FigureProps): ReactNode {
  return (
    <FigureCard onPress={onPress}>
      <Text variant="label">{label}</Text>
      <Row justify="space-between">
        <Text variant="barTitle" color={isAlarming ? 'error' : 'text'}>
          {value}
        </Text>
        {isAlarming && <Icon icon={ChevronRight} color="error" size={18} />}
      </Row>
    </FigureCard>
  );
}

const FigureCard = styled(TouchableCard)`
  flex-grow: 1;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => theme.spacing.md}px;
`;
