import Mail from 'lucide-react-native/icons/mail';

export const EMAIL_INPUT_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
