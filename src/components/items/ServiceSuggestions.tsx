import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../api/services/queries';
import { useFormatter } from '../../auth/useFormatter';
import { SHORT_TEXT_LENGTH } from '../../domain/validation';
import type { ServicePriceRead } from '../../http/generated';
import { useDebouncedValue } from '../../state/useDebouncedValue';
import { ListRow } from '../ui/ListRow';
import { Column, Divider } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_SUGGESTION_COUNT = 4;
const SEARCH_DELAY_MS = 200;

interface ServiceSuggestionsProps {
  description: string;
  onChoose(service: ServicePriceRead): void;
}

/** The services of the price list that match the `description` typed so far. */
export function ServiceSuggestions({
  description,
  onChoose,
}: ServiceSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const search = useDebouncedValue(
    description.trim().slice(0, SHORT_TEXT_LENGTH),
    SEARCH_DELAY_MS,
  );
  const services = useServices(search).data ?? [];
  if (services.length === 0) {
    return null;
  }
  return (
    <Column>
      <Text variant="label">
        {t(
          services.length > MAX_SUGGESTION_COUNT
            ? 'items.fromLongPriceList'
            : 'items.fromPriceList',
        )}
      </Text>
      {services.slice(0, MAX_SUGGESTION_COUNT).map(service => (
        <Column key={service.id}>
          <ListRow
            title={service.name}
            trailing={
              <Text variant="value" color="primary">
                {formatMoney(service.priceCents)}
              </Text>
            }
            onPress={() => onChoose(service)}
          />
          <Divider />
        </Column>
      ))}
    </Column>
  );
}
