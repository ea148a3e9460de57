import { signInText } from '../constants/signIn';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The props of fields that several forms have. */
export const fields = {
  email: { ...verbatim, label: signInText.email, icon: 'mail-outline', inputMode: 'email' },
  password: {
    label: signInText.password,
    icon: 'lock-closed-outline',
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    label: signInText.newPassword,
    hint: signInText.passwordHint,
    icon: 'lock-closed-outline',
    secureTextEntry: true,
    autoComplete: 'new-password',
  },
  code: { ...verbatim, icon: 'key-outline' },
  server: {
    ...verbatim,
    label: signInText.server,
    placeholder: signInText.serverExample,
    icon: 'globe-outline',
    inputMode: 'url',
  },
} as const;
