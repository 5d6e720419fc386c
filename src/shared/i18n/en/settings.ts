export const settings = {
  title: 'Settings',
  system: 'System',
  saveFailed: 'Could not save this setting. Try again.',
  language: { title: 'Language', en: 'English', nl: 'Nederlands' },
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  security: 'Security',
  commissioning: 'Commissioning',
  privacy: 'Privacy',
  diagnostics: {
    title: 'Send diagnostics',
    footer: 'Anonymous event names and error codes. Never passwords, addresses or fingerprints.',
  },
  defaultPassword: {
    title: 'Default password',
    status: { none: 'Not set', stored: 'Stored', invalidated: 'Enter again' },
    none: {
      title: 'No default password',
      message:
        'Store the login that your controllers share, and log in without typing it. It stays encrypted on this phone.',
      action: 'Set default password',
    },
    stored: {
      title: 'Encrypted on this phone',
      message: 'It is used only when you turn it on at login, and each use asks you to unlock.',
    },
    noScreenLock: {
      title: 'Set a screen lock first',
      message:
        'Latchwire stores and unlocks a password only on a phone with a passcode, fingerprint or face unlock.',
    },
    invalidated: {
      title: 'The stored password was erased',
      message:
        'Your phone’s fingerprints, face unlock or screen lock changed. Your controllers are not affected. Enter the password again.',
      action: 'Enter password again',
    },
    username: 'Username',
    password: 'Password',
    storedAt: 'Stored on',
    replace: 'Replace password',
    changeUsername: 'Change username',
    usernameRequired: 'Enter a username',
    passwordRequired: 'Enter a password',
    formFooter: 'This changes only what your phone remembers, not the login of any controller.',
    revealPrompt: 'Unlock to show the default password',
    revealFailed: 'Could not read the password. Try again.',
    savePrompt: 'Unlock to store the default password',
    saved: 'Saved',
    notSaved: 'Not saved',
    saveErrors: {
      canceled: 'Unlocking was canceled, so nothing changed. Save again to retry.',
      noScreenLock: 'This phone has no screen lock. Set one in the phone settings and save again.',
      failed: 'Your phone could not store it, so nothing changed. Save again to retry.',
    },
    deleteTitle: 'Delete default password?',
    deleteMessage:
      'The username and password are removed from this phone. Controllers keep their login, so make sure you know it.',
    deleteFailed: 'Could not delete the password. Try again.',
  },
  trusted: {
    title: 'Trusted controllers',
    footer: 'Latchwire warns you if one of these controllers presents a different fingerprint.',
    empty: {
      title: 'No trusted controllers',
      message: 'A controller appears here once you trust its fingerprint at your first login.',
    },
    detailTitle: 'Trusted controller',
    firstTrusted: 'Trusted on',
    lastUsed: 'Last used',
    lastAddress: 'Last address',
    lastUsername: 'Username',
    forget: 'Forget',
    forgetController: 'Forget controller',
    forgetTitle: 'Forget this controller?',
    forgetMessage:
      'Your next login to %{name} counts as a first contact, with no warning if its identity has changed.',
    forgetFailed: 'Could not forget the controller. Try again.',
  },
  about: {
    title: 'About',
    version: 'Version',
    tagline: 'Commission door controllers with a phone and a cable.',
    supportedModel: 'Supported model',
    egress: {
      title: 'What leaves this phone',
      footer: 'There is no account. Everything else stays on this phone.',
      controller: {
        title: 'To the controller',
        message: 'Your login and the settings you apply, over SSH, and only after you trust it.',
      },
      diagnostics: {
        title: 'Diagnostics',
        message: 'An event name, the app version and an error code. You can turn this off.',
      },
      export: {
        title: 'Exports',
        message: 'The history, only when you share it yourself. It holds no passwords.',
      },
    },
  },
  licenses: {
    title: 'Open-source licenses',
    count: { one: '1 library or font', other: '%{count} libraries and fonts' },
    detailTitle: 'License',
  },
} as const;
