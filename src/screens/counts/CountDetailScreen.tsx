import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCount } from '../../api/counts/hooks';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { QueryView } from '../../components/QueryView';
import { Notice } from '../../components/ui/Notice';
import type { ScreenProps } from '../../types/routes';
import { DifferenceList } from './components/DifferenceList';

export function CountDetailScreen({
  route,
}: ScreenProps<'CountDetail'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const query = useCount(route.params.countId);
  return (
    <AppScreen
      title={t('counts.count')}
      subtitle={
        query.data &&
        `${query.data.userName} · ${formatDateTime(query.data.submittedAt)}`
      }
    >
      <QueryView query={query}>
        {({ lines, isPending }) => (
          <DifferenceList
            lines={lines}
            notice={
              isPending && (
                <Notice
                  tone="neutral"
                  icon={CloudOff}
                  text={t('counts.pending')}
                />
              )
            }
          />
        )}
      </QueryView>
    </AppScreen>
  );
}
