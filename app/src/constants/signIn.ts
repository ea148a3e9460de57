import { limits } from '@vlm/contract/limits';

export const signInText = {
  heading: 'Sign in to your courses',
  signIn: 'Sign in',
  email: 'E-mail address',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: `At least ${limits.passwordMin} characters.`,
  server: 'Server address',
  serverExample: 'learn.example.edu',
  serverInvalid: "Enter your institution's server address, such as learn.example.edu.",
  useCode: 'I have an invite code',
  forgot: 'Forgot your password? Your administrator can give you a reset code.',

  inviteHeading: 'Choose your password',
  code: 'Invite code',
  codeHint: 'The code or the whole link, from your invitation or password reset.',
  redeem: 'Set password and sign in',
  usePassword: 'I already have a password',
  openInApp: 'Open in the phone app',
  signedInHeading: 'Welcome back',
  alreadySignedIn: (email: string): string =>
    `You are signed in as ${email}. If this link is a new invitation or a password reset, sign out first.`,
  toCourses: 'Go to My Courses',

  setupHeading: 'Set up your institution',
  setupCode: 'Setup code',
  setupCodeHint: 'The server prints it when it starts.',
  institution: 'Institution name',
  yourName: 'Your name',
  create: 'Create institution',
} as const;
