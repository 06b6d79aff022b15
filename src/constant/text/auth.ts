export const auth = {
  pitch:
    'Dictated notes, shorter routes and logged miles for home-health clinicians.',
  email: 'E-mail',
  emailPlaceholder: 'you@example.com',
  emailRequired: 'Enter your e-mail address.',
  emailInvalid: 'Enter an address like dana@example.com.',
  sendCode: 'Send code',
  usePassword: 'Use a password instead',
  trialHint: 'New here? Your first 7 days are free.',
  signOutNotices: {
    expired: {
      title: 'Your sign-in has expired',
      message: 'Your work is safe on this phone. Sign in again to sync it.',
    },
    workKept: {
      title: 'Your unsynced work is saved',
      message: 'Sign in on this phone again to sync it.',
    },
    revoked: {
      title: 'This phone was signed out',
      message:
        'It was removed from your account, and its Curbnote data was erased.',
    },
    deleted: {
      title: 'Your account was deleted',
      message: 'Its data was erased from this phone too.',
    },
  },
  code: {
    title: 'Check your e-mail',
    message: 'Enter the 8-digit code we sent to',
    label: '8-digit code',
    verify: 'Verify',
    resend: 'Send a new code',
    resent: 'We sent a new code.',
    formatResendDelay: (seconds: number) =>
      `Send a new code in 0:${String(seconds).padStart(2, '0')}`,
    errors: {
      code_invalid: 'That code doesn’t match. Check it and try again.',
      code_expired: 'That code has expired. Send a new one.',
      code_locked: 'Too many wrong tries. Send a new code.',
    },
  },
  password: {
    title: 'Sign in',
    message: 'Use the password for your Curbnote account.',
    label: 'Password',
    required: 'Enter your password.',
    show: 'Show password',
    hide: 'Hide password',
    signIn: 'Sign in',
    useCode: 'Send me a code instead',
    errors: {
      password_invalid: 'That e-mail and password don’t match.',
      invalid_input: 'That e-mail and password don’t match.',
      rate_limited: 'Too many tries. Sign in with a code instead.',
    },
  },
  profile: {
    name: 'Your name',
    nameRequired: 'Enter your name as it should appear on your notes.',
    credentials: 'Credentials',
    credentialsHelp: 'Shown after your name on notes you sign, like PT, DPT.',
    discipline: 'Discipline',
    disciplineRequired: 'Choose your discipline.',
  },
  onboarding: {
    formatStep: (step: number, stepCount: number) => `${step} of ${stepCount}`,
    aboutTitle: 'About you',
    aboutMessage: 'Your notes are drafted for your discipline.',
    workTitle: 'How do you work?',
    workMessage: 'You can change this later in Settings.',
    choices: {
      solo: { title: 'Solo', subtitle: 'Just me and my own caseload.' },
      create: { title: 'Create an organization', subtitle: 'I manage a team.' },
      join: {
        title: 'Join an organization',
        subtitle: 'I have an invite code or link.',
      },
    },
    trialHint: 'All features are free for 7 days.',
    startTrial: 'Start free trial',
  },
};
