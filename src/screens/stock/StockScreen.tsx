import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useStoreSelection } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Gutter } from '../../components/ui/Stack';
import type { ScreenProps } from '../../types/routes';
import { ProductList } from './components/ProductList';
import { ServiceList } from './components/ServiceList';

const VIEWS = ['products', 'lowStock', 'services'] as const;

type StockView = (typeof VIEWS)[number];

export function StockScreen({ route }: ScreenProps<'Stock'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const [view, setView] = useState<StockView>(
    route.params?.isLowStockOnly ? 'lowStock' : 'products',
  );

  useEffect(() => {
    if (route.params?.isLowStockOnly) {
      setView('lowStock');
    }
  }, [route.params]);

  return (
    <AppScreen
      title={t('modules.Stock')}
      subtitle={store?.name ?? t('stores.consolidated')}
    >
      <ViewSwitch>
        <SegmentedControl<StockView>
          options={VIEWS.map(value => ({
            value,
            label: t(`stock.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </ViewSwitch>
      {view === 'services' ? (
        <ServiceList />
      ) : (
        <ProductList isLowStockOnly={view === 'lowStock'} />
      )}
    </AppScreen>
  );
}

const ViewSwitch = styled(Gutter)`
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;
