export const profiles = {
  title: 'Site profiles',
  add: 'Add profile',
  saveFromRun: 'Save as site profile',
  listFooter: 'To use one, log in to a controller and tap “Use profile”.',
  empty: {
    title: 'No site profiles',
    message:
      'A profile holds the settings that all doors of a site share. After that, each controller needs only its door’s name.',
  },
  fields: {
    profile: {
      name: 'Profile name',
      firstAddress: 'First address',
      lastAddress: 'Last address',
      hostnamePrefix: 'Hostname prefix',
    },
  },
  issues: {
    duplicateName: 'Another profile has this name',
    rangeReversed: 'The last address cannot be lower than the first',
    rangeOutsideSubnet: 'The last address must be inside %{subnet}',
  },
  form: {
    newTitle: 'New profile',
    editTitle: 'Edit profile',
    namePlaceholder: 'Site or building',
    rangeHint: 'Each controller gets the next free address in this range.',
    dhcpHint: 'Each controller gets its address from the site’s DHCP server.',
    exampleDoorName: 'Hall 2',
    hostnameHint: 'The door “%{doorName}” gets the hostname %{hostname}.',
    errorCount: { one: 'Correct 1 field to save.', other: 'Correct %{count} fields to save.' },
    saved: 'Profile saved',
    notLinked: 'The profile is saved, but this controller could not be added to its history.',
  },
  detail: {
    subtitle: 'Site profile',
    edit: 'Edit profile',
    export: 'Export history',
    recordCount: { one: '1 record', other: '%{count} records' },
    noRecords: 'No records for this profile yet',
  },
  deletion: {
    action: 'Delete profile',
    title: 'Delete “%{name}”?',
    message: 'Controllers keep their settings, and the history keeps its records.',
    failed: 'Could not delete the profile. Try again.',
  },
  password: {
    title: 'Controller password',
    none: 'Controllers keep their own password',
    included: 'Sets a password',
    erased: 'Password erased',
    hints: {
      none: 'Optional. Each controller gets this password, and it stays encrypted on this phone.',
      stored: 'Leave empty to keep the stored password.',
      invalidated: 'Enter the same password as before.',
    },
    omitted: 'Without one, you can still save the other settings.',
    savePrompt: 'Unlock to store the password of “%{name}”',
    unlockPrompt: 'Unlock the password of “%{name}”',
    controllerCount: 'Controllers that have it',
    inUse: {
      title: {
        one: '1 controller has this profile’s password',
        other: '%{count} controllers have this profile’s password',
      },
      message: {
        one: 'It keeps that password, but this phone forgets it. Make sure you know it, or you cannot log in there again.',
        other:
          'They keep that password, but this phone forgets it. Make sure you know it, or you cannot log in to them again.',
      },
    },
    replacement: {
      title: 'Replace the password?',
      message: 'Only controllers that you configure from now on get the new one.',
    },
    reentry: {
      title: 'Is this the same password?',
      message:
        'Latchwire cannot compare it with the erased one. If it differs, logging in with it will fail.',
      confirm: 'Yes, save it',
    },
    deletion: {
      action: 'Delete password',
      title: 'Delete the password?',
      message: 'Controllers that you configure from now on keep their own password.',
    },
  },
  door: {
    open: 'Use profile',
    title: 'Use “%{name}”',
    chooseProfile: 'Choose another profile',
    name: 'Door name',
    namePlaceholder: 'For example %{doorName}',
    nameHint: 'The hostname is made from this name.',
    nameRequired: 'Enter a name with a letter or a digit',
    hostnamePreview: 'Hostname: %{hostname}',
    duplicateHostname: 'Controller %{mac} already has this hostname.',
    address: {
      searching: 'Searching…',
      proposed: 'Next free',
      kept: 'Unchanged',
      dhcp: 'From DHCP',
      notProbed:
        'The phone cannot check this address from here. Make sure that no other device has it.',
      reserved: 'Another controller or device is known to use this address.',
      outsideRange: 'This is outside the profile’s range, %{firstAddress} to %{lastAddress}.',
    },
    rangeFull: {
      title: 'The address range is full',
      message:
        'No address from %{firstAddress} to %{lastAddress} is free. Type one, or widen the profile’s range.',
    },
    setClock: 'Set clock to phone time',
    clockUnknown: 'The clock has not been read',
    submit: 'Continue to review',
    submitWithoutPassword: 'Skip the new password',
    failures: {
      canceled: 'Nothing has changed. Try again to unlock it, or skip the new password.',
      noScreenLock: 'Set one to unlock this profile’s password, or skip the new password.',
      invalidated:
        'Your phone’s biometrics or screen lock changed. Enter the password again, or skip it.',
      unreadable: 'Nothing has changed. Try again, or skip the new password.',
      clockNotSet: 'Check the connection and try again, or clear the checkbox to go on without it.',
    },
  },
} as const;
