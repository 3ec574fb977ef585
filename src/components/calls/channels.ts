import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ContactChannel } from '../../http/generated';

export const CHANNELS: ContactChannel[] = [
  'phone',
  'message',
  'visit',
  'email',
];

export const CHANNEL_ICONS: Record<ContactChannel, LucideIcon> = {
  phone: Phone,
  message: MessageCircle,
  visit: Store,
  email: Mail,
};
