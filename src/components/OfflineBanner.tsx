import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useIsOnline, useQueueEntries } from '../offline/contexts';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';
import { useAnnouncement } from './ui/useAnnouncement';

/** Shows while the phone is offline or a change has failed to sync. It opens the Sync screen. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const entries = useQueueEntries();
  const failedCount = entries.filter(
    ({ status }) => status !== 'pending',
  ).length;
  const waitingCount = entries.length - failedCount;
  useAnnouncement(isOnline ? undefined : t('offline.title'));

  if (isOnline && failedCount === 0) {
    return null;
  }
  const waitingText =
    waitingCount > 0
      ? t('offline.waiting', { count: waitingCount })
      : t('offline.savedData');
  const detail =
    failedCount > 0 ? t('offline.failed', { count: failedCount }) : waitingText;
  return (
    <Frame onPress={() => navigation.navigate('Sync')}>
      <Icon
        icon={isOnline ? TriangleAlert : CloudOff}
        color="onBanner"
        size={18}
      />
      <Text variant="secondary" color="onBanner" isFlexible>
        {isOnline ? detail : `${t('offline.title')} · ${detail}`}
      </Text>
      <Icon icon={ChevronRight} color="onBanner" size={18} />
    </Frame>
  );
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => theme.size.target}px;
  gap: 10px;
  margin: 0 ${({ theme }) => theme.spacing.lg}px
    ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.xs}px 14px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.banner};
`;
