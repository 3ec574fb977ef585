import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { css } from 'styled-components/native/core';
import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { useHasLargeText } from '../ui/largeText';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { createPhoneUrl, useOpenUrl } from '../useOpenUrl';

interface ContactCardProps {
  name: string;
  phone: string | null;
  /** Opens the client's record. */
  onPress?(): void;
}

export function ContactCard({
  name,
  phone,
  onPress,
}: ContactCardProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const openUrl = useOpenUrl();
  return (
    <RowCard>
      <Layout $isStacked={hasLargeText}>
        <Column isFlexible={!hasLargeText}>
          <ListRow
            title={name}
            subtitle={phone ?? t('clients.noPhone')}
            leading={<Avatar name={name} />}
            trailing={null}
            onPress={onPress}
          />
        </Column>
        {phone && (
          <Row justify="flex-end">
            <IconButton
              icon={Phone}
              variant="info"
              label={t('clients.call', { name })}
              onPress={() => openUrl(createPhoneUrl('tel', phone))}
            />
            <IconButton
              icon={MessageCircle}
              variant="info"
              label={t('clients.message', { name })}
              onPress={() => openUrl(createPhoneUrl('sms', phone))}
            />
          </Row>
        )}
      </Layout>
    </RowCard>
  );
}

const stackedStyle = css`
  flex-direction: column;
  align-items: stretch;
  gap: 0;
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;

const Layout = styled(Row)<{ $isStacked: boolean }>`
  ${({ $isStacked }) => $isStacked && stackedStyle}
`;
