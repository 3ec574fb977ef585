import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthenticator } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import type { DashboardStore } from '../../../http/generated';

/** Each store's share of the consolidated figures. A row switches to its store. */
export function StoreBreakdown({
  stores,
}: {
  stores: DashboardStore[];
}): ReactNode {
  const { t } = useTranslation();
  const authenticator = useAuthenticator();
  const { formatMoney } = useFormatter();
  return (
    <Section title={t('home.byStore')}>
      <RowCard>
        {stores.map(store => (
          <ListRow
            key={store.storeId}
            leading={<IconTile icon={Store} tone="info" />}
            title={store.name}
            subtitle={t('home.storeDetail', {
              opened: store.orderCount,
              locked: store.stalledOrderCount,
            })}
            trailing={
              <Text variant="value">{formatMoney(store.revenueCents)}</Text>
            }
            onPress={() => authenticator.selectStore(store.storeId)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
