export const history = {
  title: 'History',
  count: { one: '1 record', other: '%{formattedCount} records' },
  search: 'Name, address or MAC',
  filter: { label: 'Show', all: 'All', unresolved: 'To check' },
  empty: {
    title: 'No history yet',
    message: 'Each time you apply settings, Latchwire records the controller and the result here.',
  },
  noMatch: {
    title: 'No matching record',
    message: 'Try part of a hostname, profile name, address or MAC.',
    showAll: 'Show all records',
  },
  statuses: { verified: 'Verified', notVerified: 'Not verified', failed: 'Failed' },
  addressChange: 'from %{oldAddress} to %{newAddress}',
  columns: {
    time: 'Time',
    profile: 'Profile',
    hostname: 'Hostname',
    mac: 'MAC address',
    model: 'Model',
    firmware: 'Firmware',
    oldAddress: 'Old address',
    newAddress: 'New address',
    server: 'Server',
    serverPort: 'Server port',
    status: 'Status',
  },
  record: {
    password: 'Password',
    newPassword: 'New',
    change: 'Change',
    controller: 'Controller',
    explanations: {
      verified: 'The settings were read back from the controller, and they matched.',
      failed: 'These settings were not applied, or not all of them. Log in to see what is active.',
      interrupted: 'The app closed before it could read the settings back.',
      notVerified: 'The app has not confirmed that these settings are active.',
      superseded: 'A later change to this controller was verified, so this one needs no check.',
    },
    delete: 'Delete record',
    deleteTitle: 'Delete this record?',
    deleteMessage:
      'The record of %{name} is removed from this phone. The controller stays as it is.',
    deleteFailed: 'Could not delete the record. Try again.',
  },
  clear: {
    action: 'Clear history',
    title: 'Clear the history?',
    message:
      'Every record is removed from this phone, and site profiles stop reserving the addresses in them. Export first if you need them.',
    failed: 'Could not clear the history. Try again.',
  },
  unresolvedLoss: 'Without its record, the app cannot tell you where a controller may be.',
  export: {
    action: 'Export',
    title: 'Export history',
    message: 'A CSV file for Excel, without passwords.',
    all: 'All records',
    failed: 'The export failed. Nothing was lost. Try again.',
  },
  unresolved: {
    title: '%{name} is not verified',
    count: { one: '1 change is not verified', other: '%{count} changes are not verified' },
    names: '%{names} and %{count} more',
    show: 'Show and check',
    checkNow: 'Check now',
  },
  locate: {
    searching: 'Looking for the controller',
    title: 'Controller not found',
    notFound:
      '%{name} does not answer on this network. Check its LED and cable, and that your phone is in its subnet.',
    noLink: 'Your phone has no wired network. Plug in the adapter and the cable, then try again.',
    sshOff: 'This change turns SSH off. If that worked, the controller can no longer be checked.',
    showRecord: 'Show record',
  },
  check: {
    reading: { title: 'Checking settings', message: 'Reading the active settings of %{name}.' },
    verified: { title: 'Change verified', message: 'Every setting of %{name} matches.' },
    address: 'Address',
    mismatch: {
      title: 'Settings differ',
      message: 'Not as intended on %{name}: %{fields}.',
      expected: 'Intended',
      active: 'Active',
      passwordInactive: 'The controller still has a different password.',
      restartTitle: 'A restart may still activate this change',
      restartMessage:
        'The intended settings may be stored on the controller. Apply them again from the overview, or restart it and check again. If they then still differ, mark the change as failed.',
      markFailed: 'Mark as failed',
      markedFailed: 'Marked as failed',
    },
    passwordUnconfirmed: {
      title: 'Was that the new password?',
      message:
        'The settings of %{name} match. This change also set a password, which counts as verified only if you just logged in with it.',
      new: 'Yes, the new password',
      old: 'No, the old password',
      unsure: 'I am not sure',
    },
    readFailed: {
      title: 'Could not read the settings',
      message:
        'Nothing changed on %{name}, and it is still not verified. Check the cable and retry.',
    },
    saveFailed: {
      title: 'The result was not saved',
      message:
        'The history still lists %{name} as not verified. Free up storage on your phone and retry.',
    },
    passwordPrompt: 'Unlock the profile password to confirm that it is active',
    openOverview: 'Open overview',
    backToControllers: 'Back to controllers',
  },
} as const;
