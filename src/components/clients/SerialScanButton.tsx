import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToggle } from '../../state/useToggle';
import { ScannerSheet } from '../scanner/ScannerSheet';
import { IconButton } from '../ui/IconButton';

/** For the end of a serial field. */
export function SerialScanButton({
  onScan,
}: {
  onScan(serial: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const scanner = useToggle();

  function openScanner(): void {
    Keyboard.dismiss();
    scanner.open();
  }

  return (
    <>
      <IconButton
        icon={ScanLine}
        variant="plain"
        label={t('equipment.scanSerial')}
        onPress={openScanner}
      />
      <ScannerSheet
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        title={t('equipment.scanSerial')}
        hint={t('equipment.scanSerialHint')}
        onScan={onScan}
      />
    </>
  );
}
