import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberOptions } from '../../../components/form/FormMemberField';
import { Button } from '../../../components/ui/Button';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { useToggle } from '../../../state/useToggle';

interface TechnicianFilterProps {
  value: string | undefined;
  onChange(userId: string | undefined): void;
}

export function TechnicianFilter({
  value,
  onChange,
}: TechnicianFilterProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useToggle();
  const options = useMemberOptions();
  const allLabel = t('agenda.allTechnicians');
  const label =
    options.find(option => option.value === value)?.label ?? allLabel;
  return (
    <>
      <Button
        variant="link"
        label={label}
        accessibilityLabel={`${t('agenda.fields.technician')}: ${label}`}
        onPress={sheet.open}
      />
      <OptionSheet<string | undefined>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('agenda.fields.technician')}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
