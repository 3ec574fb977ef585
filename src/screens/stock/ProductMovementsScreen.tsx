import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovements } from '../../api/stock/hooks';
import { AppScreen } from '../../components/AppScreen';
import { PagedList } from '../../components/PagedList';
import { RowCard } from '../../components/ui/Card';
import type { MovementRead } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { MovementRow } from './components/MovementRow';

export function ProductMovementsScreen({
  route,
}: ScreenProps<'ProductMovements'>): ReactNode {
  const { productId, productName } = route.params;
  const { t } = useTranslation();
  return (
    <AppScreen title={t('stock.movements')} subtitle={productName}>
      <PagedList
        list={useMovements(productId)}
        renderItem={renderMovement}
        emptyState={{
          icon: ArrowLeftRight,
          title: t('stock.noMovements'),
          guidance: t('stock.noMovementsGuidance'),
        }}
      />
    </AppScreen>
  );
}

function renderMovement(movement: MovementRead): ReactElement {
  return (
    <RowCard>
      <MovementRow movement={movement} />
    </RowCard>
  );
}
