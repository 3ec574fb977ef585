import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairRow } from '../../../components/clients/RepairRow';
import { useWarrantyText } from '../../../components/clients/useWarrantyText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Column, Divider } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { WarrantyReturn } from '../useWarrantyReturn';

const COLLAPSED_REPAIR_COUNT = 2;

/** The earlier repairs of the chosen equipment, and the choice of a warranty return. */
export function EquipmentHistoryCard({
  warranty,
}: {
  /** Without `setIsReturn`, no warranty return is offered. */
  warranty: Partial<WarrantyReturn>;
}): ReactNode {
  const { history, originalOrder, setIsReturn } = warranty;
  const { t } = useTranslation();
  const getWarrantyText = useWarrantyText();
  const [isExpanded, setIsExpanded] = useState(false);

  if (history?.error && !history.data) {
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        text={t('warranty.notChecked')}
        action={{ label: t('actions.retry'), onPress: history.refetch }}
      />
    );
  }
  if (!history?.data?.repairs.length) {
    return null;
  }
  const { repairs, coveringRepair } = history.data;
  const shownRepairs = isExpanded
    ? repairs
    : repairs.slice(0, COLLAPSED_REPAIR_COUNT);
  return (
    <Card>
      <Text variant="section" role="heading">
        {t('warranty.repairCount', { count: repairs.length })}
      </Text>
      {coveringRepair?.warrantyUntil && (
        <Notice
          tone="success"
          icon={ShieldCheck}
          text={getWarrantyText(coveringRepair.warrantyUntil)}
        />
      )}
      <Column>
        {coveringRepair && setIsReturn && (
          <>
            <WarrantyReturnCheckbox
              orderNumber={coveringRepair.number}
              isChecked={originalOrder !== undefined}
              onChange={setIsReturn}
            />
            <Divider />
          </>
        )}
        {shownRepairs.map(repair => (
          <RepairRow key={repair.id} repair={repair} />
        ))}
        {shownRepairs.length < repairs.length && (
          <Button
            variant="link"
            label={t('actions.seeAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    </Card>
  );
}

interface WarrantyReturnCheckboxProps {
  orderNumber: number;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function WarrantyReturnCheckbox({
  orderNumber,
  isChecked,
  onChange,
}: WarrantyReturnCheckboxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow
        title={t('warranty.return')}
        subtitle={t(
          isChecked ? 'warranty.returnChosen' : 'warranty.returnHint',
          { number: orderNumber },
        )}
        leading={
          <Icon
            icon={isChecked ? SquareCheck : Square}
            color={isChecked ? 'primary' : 'secondaryText'}
            size={26}
          />
        }
      />
    </Touchable>
  );
}
