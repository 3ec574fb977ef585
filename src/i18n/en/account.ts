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
    newPassword: 'New password',
    currentPassword: 'Current password',
  },
  problems: {
    challenge_expired: 'This code has expired. Go back and sign in again.',
    invalid_code: 'That code is not right. Check the latest email.',
    invalid_credentials: 'Invalid credentials',
    mail_unavailable: 'The email could not be sent. Try again in a moment.',
    resend_too_soon: 'A code was just sent. Wait a few seconds.',
    wrong_password: 'That password is not right.',
  },
  reset: {
    forgot: 'Forgot password?',
    title: 'Reset password',
    intro:
      'Enter your email and we will send you a code to choose a new password.',
    sendCode: 'Send code',
    codeSent:
      'If {{email}} has an account, it has a 6-digit code now. A new password signs out all your devices.',
    save: 'Save password',
    done: 'Password changed. Sign in with the new one.',
  },
  lock: {
    title: 'Fixlane is locked',
    prompt: 'Unlock Fixlane',
    passcode: 'Use passcode',
    unlock: 'Unlock',
    usePassword: 'Use my password',
    unlockWithPassword: 'Unlock with password',
    offline:
      'Your password needs a connection. Unlock also takes the phone’s passcode.',
  },
  crash: {
    title: 'Something went wrong',
    guidance: 'Everything you saved is safe on this phone.',
    goHome: 'Back to Home',
  },
  settings: {
    security: 'Security',
    language: 'Language',
    systemLanguage: 'Same as the phone',
    twoFactor: 'Two-factor sign-in',
    twoFactorDetail: 'A code by email',
    alwaysOn: 'Always on',
    biometricLock: 'Biometric lock',
    biometricLockDetail: 'On launch and after 5 minutes away',
    biometricLockUnavailable: 'Set a screen lock on this phone to use it',
    changePassword: 'Change password',
    changePasswordDetail: 'Your other devices will be signed out.',
    passwordChanged: 'Password changed',
  },
  devices: {
    title: 'Connected devices',
    mine: 'Your devices',
    thisDevice: 'This device',
    lastSeen: 'Last seen: {{time}}',
    revoke: 'Revoke',
    revokeLabel: 'Revoke {{label}}',
    revokeTitle: 'Revoke {{label}}?',
    revokeMessage:
      'It returns to Sign-in as soon as it next reaches the server.',
  },
  validation: {
    codeLength: 'Enter all 6 digits.',
    passwordLength: 'Use at least 10 characters.',
  },
};
