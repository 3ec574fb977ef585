import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useAuthenticator } from '../auth/session';
import { useQueueEntries } from '../offline/contexts';
import { useConfirmation } from './ui/Confirmation';

/** Asks first, and says so if changes are still waiting to sync. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const authenticator = useAuthenticator();
  const requestConfirmation = useConfirmation();
  const count = useQueueEntries().length;
  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('auth.signOutTitle'),
      message:
        count > 0
          ? t('auth.signOutWaiting', { count })
          : t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) {
      await authenticator.signOut();
    }
  };
}
