import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { createDirectionsUrl } from '../mapUrls';

export function DirectionsButton({ address }: { address: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Button
      isCompact
      variant="secondary"
      icon={Navigation}
      label={t('agenda.directions')}
      onPress={() => openUrl(createDirectionsUrl(address))}
    />
  );
}
