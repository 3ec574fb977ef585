import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './ui/Toast';

export function createPhoneUrl(scheme: 'tel' | 'sms', phone: string): string {
  return `${scheme}:${phone.replace(/[^\d+]/g, '')}`;
}

/** Opens a URL in the phone's own app for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return url => {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'danger', text: t('states.noApp') }),
    );
  };
}
