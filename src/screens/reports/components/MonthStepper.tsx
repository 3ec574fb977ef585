import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { addMonths } from '../../../domain/financeCalendar';
import { formatMonth } from '../reportTexts';

export interface MonthControl {
  month: string;
  onChangeMonth(month: string): void;
}

export function MonthStepper({
  month,
  onChangeMonth,
}: MonthControl): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={t('finance.calendar.previousMonth')}
        onPress={() => onChangeMonth(addMonths(month, -1))}
      />
      <Text variant="section" role="heading" align="center" isFlexible>
        {formatMonth(formatter, month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={t('finance.calendar.nextMonth')}
        onPress={() => onChangeMonth(addMonths(month, 1))}
      />
    </Row>
  );
}
