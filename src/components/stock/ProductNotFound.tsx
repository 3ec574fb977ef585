import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../offline/contexts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** The scanner's result for an unknown code. */
export function ProductNotFound({
  code,
  onCreate,
}: {
  code: string;
  onCreate?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(t('stock.notFound'));
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={PackageSearch} tone="warning" />
        <Column isFlexible>
          <Text variant="value" role="alert">
            {t('stock.notFound')}
          </Text>
          <Text variant="secondary" numberOfLines={4}>
            {t(isOnline ? 'stock.unknownCode' : 'stock.unknownCodeOffline', {
              code,
            })}
          </Text>
        </Column>
      </Row>
      {onCreate && isOnline && (
        <Button
          variant="tinted"
          isCompact
          label={t('stock.createWithCode')}
          onPress={onCreate}
        />
      )}
    </Card>
  );
}
