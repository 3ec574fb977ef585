import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../api/useStoreQuery';
import { useStoreSelection } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { CHANNEL_ICONS } from '../../../components/calls/channels';
import { QueryView } from '../../../components/QueryView';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { CallContactRead, CallSummary } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { ContactForm } from './ContactForm';

interface ContactLogProps {
  call: CallSummary;
  query: QueryState<CallContactRead[]>;
}

export function ContactLog({ call, query }: ContactLogProps): ReactNode {
  const { t } = useTranslation();
  const { isConsolidated } = useStoreSelection();
  const { formatDateTime } = useFormatter(call.storeId);
  const sheet = useToggle();
  const addAction = { label: t('calls.addContact'), onPress: sheet.open };
  return (
    <Section
      title={t('calls.contactLog')}
      action={isConsolidated ? undefined : addAction}
    >
      <QueryView query={query} skeleton={<Skeleton cardCount={1} />}>
        {contacts => (
          <Card>
            {contacts.map(({ id, channel, note, at, user }) => (
              <Row key={id} gap="md" align="flex-start">
                <IconTile icon={CHANNEL_ICONS[channel]} />
                <Column isFlexible>
                  <Text selectable>{note || t('calls.registered')}</Text>
                  <Text variant="secondary">
                    {[
                      t(`calls.channels.${channel}`),
                      user.name.split(' ')[0],
                      formatDateTime(at),
                    ].join(' · ')}
                  </Text>
                </Column>
              </Row>
            ))}
          </Card>
        )}
      </QueryView>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('calls.addContact')}
        subtitle={call.client.name}
      >
        <ContactForm call={call} onSaved={sheet.close} />
      </Sheet>
    </Section>
  );
}
