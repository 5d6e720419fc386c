export const shell = {
  unknownRoute: {
    title: 'Screen not found',
    message: 'The link you opened leads nowhere in Latchwire. Nothing was changed.',
    action: 'Show controllers',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Latchwire could not show this screen. If you were applying changes, check the result in the history before you leave the controller.',
  },
  unreadableData: {
    title: 'Stored data cannot be read',
    message: 'Nothing has been changed or removed. Try again, or restart your phone first.',
    listTitle: 'Cannot be read',
    stillUnreadable: 'The data still cannot be read',
    reset: 'Reset unreadable data',
    resetFailed: 'The reset failed. Restart your phone and try again.',
    confirmTitle: 'Reset unreadable data?',
    confirmMessage:
      'This cannot be undone. Data that can be read stays, and no controller changes.',
    confirm: 'Reset',
  },
  stores: {
    preferences: {
      name: 'Preferences',
      loss: 'Language and appearance return to System, and diagnostics turn on.',
    },
    trustedHosts: {
      name: 'Trusted controllers',
      loss: 'You will have to trust them again, with no warning if an identity has changed.',
    },
    defaultCredential: {
      name: 'Default password',
      loss: 'The stored username and password are removed.',
    },
    profiles: {
      name: 'Site profiles',
      loss: 'Unreadable profiles are removed, along with their passwords.',
    },
    passwordAssignments: {
      name: 'Password suggestions',
      loss: 'The app forgets which profile password each controller has.',
    },
    history: { name: 'History', loss: 'Unreadable records are removed.' },
  },
} as const;
