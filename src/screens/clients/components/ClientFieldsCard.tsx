import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientFields } from '../../../components/clients/ClientFields';
import type { ClientFormProps } from '../../../components/clients/DuplicateWarning';
import { Card } from '../../../components/ui/Card';

/** A duplicate opens over the form, so that going back keeps the input. */
export function ClientFieldsCard(
  props: Omit<ClientFormProps, 'duplicateAction'>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ClientFields
        {...props}
        duplicateAction={{
          label: t('actions.open'),
          onPress: ({ id }) =>
            navigation.navigate('ClientRecord', { clientId: id }),
        }}
      />
    </Card>
  );
}
