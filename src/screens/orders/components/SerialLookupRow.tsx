import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SerialMatches } from '../../../components/clients/SerialMatches';
import { SerialScanButton } from '../../../components/clients/SerialScanButton';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Column } from '../../../components/ui/Stack';
import { TextField } from '../../../components/ui/TextField';
import { SHORT_TEXT_LENGTH } from '../../../domain/validation';
import type { EquipmentMatch } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';

interface SerialLookupProps {
  onChoose(match: EquipmentMatch): void;
}

/** Finds equipment and its client by serial. `onChoose` runs once the sheet has closed. */
export function SerialLookupRow({ onChoose }: SerialLookupProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useToggle();
  const chosenMatch = useRef<EquipmentMatch>(null);
  return (
    <>
      <ListRow
        title={t('equipment.findBySerial')}
        titleColor="primary"
        subtitle={t('equipment.findBySerialHint')}
        leading={<IconTile icon={ScanLine} tone="info" />}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onHidden={() => chosenMatch.current && onChoose(chosenMatch.current)}
        title={t('equipment.findBySerial')}
      >
        <SerialLookup
          onChoose={match => {
            chosenMatch.current = match;
            sheet.close();
          }}
        />
      </Sheet>
    </>
  );
}

function SerialLookup({ onChoose }: SerialLookupProps): ReactNode {
  const { t } = useTranslation();
  const [serial, setSerial] = useState('');
  return (
    <Column gap="lg">
      <TextField
        label={t('equipment.serial')}
        hint={t('equipment.serialHint')}
        value={serial}
        onChangeText={setSerial}
        maxLength={SHORT_TEXT_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        trailing={<SerialScanButton onScan={setSerial} />}
      />
      <SerialMatches serial={serial} showsAllStates onChoose={onChoose} />
    </Column>
  );
}
