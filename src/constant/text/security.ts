import { formatCount } from './plural';

export const security = {
  lock: {
    title: 'Curbnote is locked',
    message: 'Your timer and mileage keep running.',
    unlock: 'Unlock',
    prompt: {
      title: 'Unlock Curbnote',
      subtitle: 'This keeps your patients’ records private.',
    },
    rowTitle: 'App lock',
    sheetSubtitle: 'Lock Curbnote when it hasn’t been used for',
    formatTimeout: (minutes: number) => formatCount(minutes, 'minute'),
    formatValue: (minutes: number) => `After ${minutes} min`,
    help: 'Unlock with your face, fingerprint or phone passcode. Timers and GPS keep running while it’s locked.',
    off: 'Off',
    noPasscode: {
      title: 'This phone has no passcode',
      message:
        'Curbnote can’t lock until you set one in your phone’s settings.',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved work is safe on this phone.',
  },
  password: {
    title: 'Password',
    isSet: 'On',
    isUnset: 'Not set',
    setTitle: 'Set a password',
    changeTitle: 'Change your password',
    message: 'A password is optional. You can always sign in with a code.',
    label: 'New password',
    formatHelp: (minLength: number) => `At least ${minLength} characters.`,
    formatTooShort: (minLength: number) =>
      `Use at least ${minLength} characters.`,
    sendCode: 'Confirm by e-mail',
    save: 'Save password',
    saved: 'Password saved',
    remove: 'Remove password',
    removeTitle: 'Remove your password?',
    removeMessage: 'You’ll sign in with a code sent to your e-mail.',
    removed: 'Password removed',
  },
  devices: {
    title: 'Signed-in devices',
    unnamed: 'Phone',
    current: 'This phone',
    formatActivity: (date: string) => `Last active: ${date}`,
    formatSignIn: (date: string) => `Signed in: ${date}`,
    expired: 'Sign-in expired',
    remove: 'Remove',
    formatRemoveLabel: (name: string) => `Remove ${name}`,
    help: 'Lost a phone? Remove it here. It loses access at once, and erases its Curbnote data the next time it connects.',
    formatRemoveTitle: (name: string) => `Remove this ${name}?`,
    removeMessage:
      'It will be signed out and erase its Curbnote data, including any work it hasn’t synced.',
    removeConfirm: 'Remove and erase',
    removed: 'Device removed',
  },
  exportData: {
    title: 'Export my data',
    message:
      'Your browser downloads one ZIP file with your patients, visits, notes, trips and documents. It holds patient information, so keep it somewhere safe. Payers and codes are included only while billing tools are on.',
    confirm: 'Download export',
    formatUnsynced: (work: string) =>
      `Not in the export until synced: ${work}.`,
  },
  deletion: {
    title: 'Delete account',
    introTitle: 'Delete your account',
    introMessage: 'This can’t be undone.',
    records: {
      title: 'Your records are deleted',
      subtitle:
        'Your private patients with their notes and documents, and your mileage log.',
    },
    phones: {
      title: 'Your phones are signed out',
      subtitle: 'Their Curbnote data is erased, even if it isn’t synced yet.',
    },
    organization: {
      kept: {
        title: 'Your organization keeps its charts',
        subtitle: 'Notes you signed there keep your name.',
      },
      deleted: {
        title: 'Your organization is deleted too',
        subtitle: 'You’re its only member, so its charts go with it.',
      },
    },
    exportHint: 'You may be required to keep clinical and tax records.',
    activePlan: {
      title: 'Cancel your plan first',
      message: 'Deleting your account doesn’t stop its payments.',
    },
    needsAdmin: {
      title: 'Hand over your organization first',
      message:
        'You’re its only admin. Make a colleague an admin, then come back.',
    },
    openOrganization: 'Open Organization',
    sendCode: 'Send a code to confirm',
    confirm: 'Delete my account',
    errors: {
      last_admin: 'Make a colleague an admin of your organization first.',
    },
  },
};
