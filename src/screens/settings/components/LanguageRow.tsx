import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences, type LanguageChoice } from '../../../auth/Preferences';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import type { Option } from '../../../components/ui/SegmentedControl';
import { useToggle } from '../../../state/useToggle';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [{ language }, updatePreferences] = usePreferences();
  const sheet = useToggle();
  // Each language is named in itself, so that it can be found from any other.
  const options: Array<Option<LanguageChoice>> = [
    { value: 'system', label: t('settings.systemLanguage') },
    { value: 'en', label: 'English' },
    { value: 'pt-BR', label: 'Português (Brasil)' },
  ];
  return (
    <>
      <ListRow
        leading={<IconTile icon={Languages} tone="accent" />}
        title={t('settings.language')}
        subtitle={options.find(({ value }) => value === language)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.language')}
        options={options}
        value={language}
        onChange={choice => updatePreferences({ language: choice })}
      />
    </>
  );
}
