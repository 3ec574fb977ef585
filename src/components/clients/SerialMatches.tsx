import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSerialSearch } from '../../api/warranty/hooks';
import { normalizeIdentifier } from '../../domain/clients';
import { getEquipmentName } from '../../domain/orders';
import type { EquipmentMatch } from '../../http/generated';
import { useDebouncedValue } from '../../state/useDebouncedValue';
import { getErrorText } from '../errors';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useWarrantyText } from './useWarrantyText';

const LOOKUP_DELAY_MS = 250;

interface SerialMatchesProps {
  serial: string;
  /** Also shows the loading, error and no-match states, which a form for new equipment omits. */
  showsAllStates?: boolean;
  onChoose(match: EquipmentMatch): void;
}

/** The known equipment that has `serial`, with its owner, repair count and warranty. */
export function SerialMatches({
  serial,
  showsAllStates,
  onChoose,
}: SerialMatchesProps): ReactNode {
  const { t } = useTranslation();
  const getWarrantyText = useWarrantyText();
  const searchedSerial = useDebouncedValue(serial, LOOKUP_DELAY_MS);
  const { data: history, error, refetch } = useSerialSearch(searchedSerial);

  if (!history?.equipment.length) {
    if (!showsAllStates || normalizeIdentifier(searchedSerial) === '') {
      return null;
    }
    if (history) {
      return <Text color="secondaryText">{t('equipment.unknownSerial')}</Text>;
    }
    return error ? (
      <Notice
        text={getErrorText(t, error)}
        action={{ label: t('actions.retry'), onPress: refetch }}
      />
    ) : (
      <Skeleton cardCount={1} lineCount={2} />
    );
  }

  const { equipment, repairs, coveringRepair } = history;

  function describeMatch({ id, client }: EquipmentMatch): string {
    const count = repairs.filter(repair => repair.equipmentId === id).length;
    return count > 0
      ? `${client.name} · ${t('warranty.repairCount', { count })}`
      : client.name;
  }

  return (
    <Column>
      <Text variant="label">{t('equipment.knownSerial')}</Text>
      {equipment.map(match => (
        <ListRow
          key={match.id}
          title={getEquipmentName(match)}
          subtitle={describeMatch(match)}
          leading={<IconTile icon={Wrench} tone="info" />}
          trailing={
            <Text variant="action" color="primary">
              {t('actions.choose')}
            </Text>
          }
          onPress={() => onChoose(match)}
        />
      ))}
      {coveringRepair?.warrantyUntil && (
        <Notice
          tone="success"
          icon={ShieldCheck}
          text={getWarrantyText(coveringRepair.warrantyUntil)}
        />
      )}
    </Column>
  );
}
