import { usePreventRemove } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { submitCountMutation } from '../../api/counts/mutations';
import { useCatalogProducts } from '../../api/stock/hooks';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useStoreSelection } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { useRunAction } from '../../components/errors';
import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/Confirmation';
import { Notice } from '../../components/ui/Notice';
import { Footer } from '../../components/ui/Screen';
import { calculateDifference } from '../../domain/counts';
import { addQuantities } from '../../domain/quantity';
import { getStoreBalance } from '../../domain/stock';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { DifferenceList } from './components/DifferenceList';
import { useOpenCount } from './useOpenCount';

export function CountReviewScreen({
  navigation,
}: ScreenProps<'CountReview'>): ReactNode {
  const { t } = useTranslation();
  const { storeId, store } = useStoreSelection();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const submitMutation = useSubmitMutation();
  const countId = useNewId();
  const { lines, clearLines } = useOpenCount();
  const products = useCatalogProducts(lines.map(line => line.productId));
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // Going back during the submission would let the user edit lines that are about to be cleared.
  usePreventRemove(isSubmitting, () => {});

  useEffect(() => {
    if (isSubmitted && !isSubmitting) {
      // The submitted count replaces the review and the session below it.
      navigation.pop(2);
      navigation.navigate('CountDetail', { countId });
    }
  }, [isSubmitted, isSubmitting, navigation, countId]);

  async function confirmAndSubmit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: ClipboardCheck,
      title: t('counts.submitTitle'),
      message: t('counts.submitMessage', { store: store?.name }),
      confirmLabel: t('counts.submit'),
    });
    if (isConfirmed) {
      setIsSubmitting(true);
      await runAction(submitCount);
      setIsSubmitting(false);
    }
  }

  async function submitCount(): Promise<void> {
    const balances = new Map(
      products.map(product => [product.id, getStoreBalance(product, storeId)]),
    );
    await submitMutation(submitCountMutation, {
      id: countId,
      // Adding the difference keeps the movements that occurred since the line was counted.
      lines: lines.map(line => ({
        ...line,
        resultingQty: addQuantities(
          balances.get(line.productId) ?? line.expected,
          calculateDifference(line),
        ),
      })),
    });
    setIsSubmitted(true);
    await clearLines();
  }

  return (
    <AppScreen title={t('counts.reviewTitle')} subtitle={store?.name}>
      {lines.length > 0 && (
        <>
          <DifferenceList
            lines={lines}
            notice={
              <Notice tone="info" icon={Info} text={t('counts.reviewNotice')} />
            }
          />
          <Footer>
            <Button
              isFlexible
              label={t('counts.submit')}
              onPress={confirmAndSubmit}
            />
          </Footer>
        </>
      )}
    </AppScreen>
  );
}
