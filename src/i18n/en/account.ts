export const account = {
  auth: {
    tagline: 'Your orders, visits and stock, wherever you work.',
    email: 'Email',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    signIn: 'Sign in',
    noAccount: 'No account yet? Ask your company to invite you.',
    lockedOut_one: 'Too many attempts. Sign-in is locked for {{count}} minute.',
    lockedOut_other:
      'Too many attempts. Sign-in is locked for {{count}} minutes.',
    revoked:
      'This device was signed out. Unsynced changes are kept for when you sign in again.',
    codeTitle: 'Check your email',
    codeSent: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    code: 'Code',
    codeIncomplete: 'Enter all 6 digits.',
    codeResent: 'A new code is on its way.',
    verify: 'Verify',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s.',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of Fixlane?',
    signOutMessage:
      'To come back you will need your password, a mailed code and a connection.',
    signOutWaiting_one:
      '{{count}} change has not synced. It stays on this phone and syncs when you sign in again.',
    signOutWaiting_other:
      '{{count}} changes have not synced. They stay on this phone and sync when you sign in again.',
  },
  problems: {
    challenge_expired: 'This code has expired. Go back and sign in again.',
    invalid_code: 'That code is not right. Check the latest email.',
    invalid_credentials: 'Invalid credentials',
    mail_unavailable: 'The email could not be sent. Try again in a moment.',
    resend_too_soon: 'A code was just sent. Wait a few seconds.',
  },
};
