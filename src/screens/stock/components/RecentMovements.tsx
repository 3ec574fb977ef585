import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../api/useStoreQuery';
import { QueryView } from '../../../components/QueryView';
import { Card, RowCard } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import type { MovementRead, ProductRead } from '../../../http/generated';
import { MovementRow } from './MovementRow';

const RECENT_MOVEMENT_COUNT = 5;

export function RecentMovements({
  product,
  movements,
}: {
  product: ProductRead;
  movements: QueryState<MovementRead[]>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMore = (movements.data?.length ?? 0) > RECENT_MOVEMENT_COUNT;
  const seeAll = {
    label: t('actions.seeAll'),
    onPress: () =>
      navigation.navigate('ProductMovements', {
        productId: product.id,
        productName: product.name,
      }),
  };
  return (
    <Section title={t('stock.movements')} action={hasMore ? seeAll : undefined}>
      <QueryView query={movements} skeleton={<Skeleton cardCount={1} />}>
        {items =>
          items.length === 0 ? (
            <Card>
              <Text color="secondaryText">
                {t('stock.noMovementsGuidance')}
              </Text>
            </Card>
          ) : (
            <RowCard>
              {items.slice(0, RECENT_MOVEMENT_COUNT).map(movement => (
                <MovementRow key={movement.id} movement={movement} />
              ))}
            </RowCard>
          )
        }
      </QueryView>
    </Section>
  );
}
