import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { prefetchCatalog } from '../../../api/stock/queries';
import { useStoreCache } from '../../../api/StoreCache';
import { useFormatter } from '../../../auth/useFormatter';
import { AppScreen } from '../../../components/AppScreen';
import { useRunAction } from '../../../components/errors';
import { ProductPicker } from '../../../components/items/ProductPicker';
import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Footer } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useToggle } from '../../../state/useToggle';
import { useOpenCount } from '../useOpenCount';
import { CountLineForm } from './CountLineForm';
import { CountScanner } from './CountScanner';
import { LineList } from './LineList';

export function CountEditor({ storeName }: { storeName: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  const cache = useStoreCache();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const count = useOpenCount();
  const scanner = useToggle();
  const picker = useToggle();
  const lineSheet = useToggle();
  const [editedProduct, setEditedProduct] = useState({ id: '', name: '' });
  const hasLines = count.lines.length > 0;

  // Scans take the expected balance from the catalog. If the refresh fails, the cached one serves.
  useEffect(() => {
    prefetchCatalog(cache).catch(() => {});
  }, [cache]);

  function openLineSheet(product: { id: string; name: string }): void {
    setEditedProduct(product);
    lineSheet.open();
  }

  async function discardCount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('counts.discardTitle'),
      message: t('counts.discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await count.clearLines();
      navigation.goBack();
    }
  }

  return (
    <AppScreen
      title={t('counts.countStock')}
      subtitle={
        hasLines
          ? `${storeName} · ${t('counts.productCount', {
              count: count.lines.length,
            })}`
          : storeName
      }
      trailing={
        hasLines && (
          <IconButton
            icon={Trash}
            label={t('counts.discard')}
            onPress={() => runAction(discardCount)}
          />
        )
      }
    >
      <LineList
        lines={count.lines}
        renderLine={({ productId, name, sku, counted }) => (
          <ListRow
            title={name}
            subtitle={sku}
            trailing={
              <Text variant="barTitle" color="primary">
                {formatQuantity(counted)}
              </Text>
            }
            onPress={() => openLineSheet({ id: productId, name })}
          />
        )}
        header={
          <Notice tone="info" icon={Info} text={t('counts.reservedRule')} />
        }
        emptyState={
          count.isLoaded ? (
            <EmptyState
              icon={ScanLine}
              tone="accent"
              title={t('counts.noLines')}
              guidance={t('counts.noLinesGuidance')}
            />
          ) : (
            <Skeleton lineCount={2} />
          )
        }
      />
      {count.isLoaded && (
        <Footer>
          <Column gap="sm" isFlexible>
            <Row>
              <Button
                variant="tinted"
                isCompact={hasLines}
                isFlexible
                icon={Search}
                label={t('actions.search')}
                accessibilityLabel={t('counts.searchProduct')}
                onPress={picker.open}
              />
              <Button
                variant={hasLines ? 'tinted' : 'primary'}
                isCompact={hasLines}
                isFlexible
                icon={ScanLine}
                label={t('items.scan')}
                accessibilityLabel={t('counts.scanProducts')}
                onPress={scanner.open}
              />
            </Row>
            {hasLines && (
              <Button
                label={t('counts.reviewTitle')}
                onPress={() => navigation.navigate('CountReview')}
              />
            )}
          </Column>
        </Footer>
      )}
      <ProductPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('counts.searchProduct')}
        onChoose={openLineSheet}
      />
      <Sheet
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        isTall
        title={t('counts.scanProducts')}
      >
        <CountScanner count={count} />
      </Sheet>
      <Sheet
        isOpen={lineSheet.isOpen}
        onClose={lineSheet.close}
        title={editedProduct.name}
      >
        <CountLineForm
          productId={editedProduct.id}
          count={count}
          onDone={lineSheet.close}
        />
      </Sheet>
    </AppScreen>
  );
}
