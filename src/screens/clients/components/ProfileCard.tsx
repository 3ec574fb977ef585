import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Divider, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { createPhoneUrl, useOpenUrl } from '../../../components/useOpenUrl';
import { getLocalDay } from '../../../domain/dates';
import type { ClientRead } from '../../../http/generated';

interface ContactLink {
  icon: LucideIcon;
  label: string;
  url: string;
}

/** Encodes `email` so that a `?` or an `&` in it cannot add a header. */
function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function ProfileCard({ client }: { client: ClientRead }): ReactNode {
  const { name, phone, email, address, taxId } = client;
  const { t } = useTranslation();
  const { formatDay, timeZone } = useFormatter(client.storeId);
  const month = formatDay(getLocalDay(client.createdAt, timeZone), {
    month: 'long',
    year: 'numeric',
  });
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={56} />
        <Column isFlexible>
          <Text variant="barTitle" selectable>
            {name}
          </Text>
          <Text variant="secondary">{t('clients.since', { month })}</Text>
        </Column>
      </Row>
      <Divider />
      {phone && (
        <ContactRow
          label={t('clients.fields.phone')}
          value={phone}
          links={[
            {
              icon: Phone,
              label: t('clients.call', { name }),
              url: createPhoneUrl('tel', phone),
            },
            {
              icon: MessageCircle,
              label: t('clients.message', { name }),
              url: createPhoneUrl('sms', phone),
            },
          ]}
        />
      )}
      {email && (
        <ContactRow
          label={t('clients.fields.email')}
          value={email}
          links={[
            {
              icon: Mail,
              label: t('clients.mail', { name }),
              url: createMailUrl(email),
            },
          ]}
        />
      )}
      {!phone && !email && (
        <Text color="secondaryText">{t('clients.noContact')}</Text>
      )}
      {address && (
        <ContactRow label={t('clients.fields.address')} value={address} />
      )}
      {taxId && <ContactRow label={t('clients.fields.taxId')} value={taxId} />}
    </Card>
  );
}

function ContactRow({
  label,
  value,
  links = [],
}: {
  label: string;
  value: string;
  links?: ContactLink[];
}): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Row>
      <Column gap="xs" isFlexible>
        <Text variant="label">{label}</Text>
        <Text variant="value" selectable>
          {value}
        </Text>
      </Column>
      {links.map(link => (
        <IconButton
          key={link.url}
          icon={link.icon}
          variant="info"
          label={link.label}
          onPress={() => openUrl(link.url)}
        />
      ))}
    </Row>
  );
}
