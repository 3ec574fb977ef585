import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native/core';
import { reverseSettlementWrite } from '../../../api/finance/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormatter } from '../../../auth/useFormatter';
import { AmountRow } from '../../../components/finance/AmountRow';
import {
  CorrectionNotice,
  CorrectionSheet,
} from '../../../components/finance/Correction';
import { useCanEditFinance } from '../../../components/finance/useCanEditFinance';
import { StatusBadge } from '../../../components/StatusBadge';
import { Card, RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { joinTexts } from '../../../domain/texts';
import type {
  FinanceEntryDetail,
  SettlementRead,
} from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';

const METHOD_ICONS = {
  cash: Banknote,
  card: CreditCard,
  transfer: Landmark,
  instant_payment: Zap,
};

export function SettlementList({
  entry,
}: {
  entry: FinanceEntryDetail;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('finance.payments')}>
      {entry.settlements.length === 0 ? (
        <Card>
          <Text color="secondaryText">{t('finance.noPayments')}</Text>
        </Card>
      ) : (
        <RowCard>
          {entry.settlements.map(settlement => (
            <SettlementRow
              key={settlement.id}
              settlement={settlement}
              storeId={entry.storeId}
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

function SettlementRow({
  settlement,
  storeId,
}: {
  settlement: SettlementRead;
  storeId: string;
}): ReactNode {
  const { id, entryId, amountCents, method, reversal } = settlement;
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { formatMoney, formatRelativeDay } = useFormatter(storeId);
  const reverseSettlement = useOnlineWrite(reverseSettlementWrite);
  const canReverse = useCanEditFinance() && !reversal;
  const sheet = useToggle();
  const methodName = t(`finance.methods.${method}`);
  const day = formatRelativeDay(settlement.at);
  return (
    <Column style={reversal && { paddingBottom: spacing.md }}>
      <AmountRow
        title={methodName}
        subtitle={joinTexts([day, settlement.createdBy.name])}
        leading={
          <IconTile
            icon={METHOD_ICONS[method]}
            tone={reversal ? 'neutral' : 'info'}
          />
        }
        cents={amountCents}
        isCancelled={Boolean(reversal)}
        badge={
          reversal ? (
            <StatusBadge status="void" label={t('finance.reversal.badge')} />
          ) : (
            canReverse && (
              <Text variant="action" color="primary">
                {t('finance.reversal.action')}
              </Text>
            )
          )
        }
        onPress={canReverse ? sheet.open : undefined}
      />
      {reversal && (
        <CorrectionNotice
          type="reversal"
          correction={reversal}
          storeId={storeId}
        />
      )}
      <CorrectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('finance.reversal.title')}
        subtitle={joinTexts([formatMoney(amountCents), methodName, day])}
        warning={t('finance.reversal.warning')}
        successText={t('finance.reversal.done')}
        onSubmit={reason =>
          reverseSettlement({ entryId, settlementId: id, reason })
        }
      />
    </Column>
  );
}
