export const overview = {
  status: {
    connected: 'Connected',
    applying: 'Applying',
    lost: 'Not connected',
    expired: 'Logged out',
  },
  disconnect: 'Disconnect',
  editsKept: 'Changes you have not applied are kept for 30 minutes.',
  readFailed: {
    title: 'Could not read the settings',
    message: 'Nothing has changed on the controller.',
  },
  tiles: {
    editCount: { one: '1 change', other: '%{count} changes' },
    errorCount: { one: '1 error', other: '%{count} errors' },
    tlsOn: 'Port %{port} · TLS on',
    tlsOff: 'Port %{port} · TLS off',
    timeServerCount: { one: '1 time server', other: '%{count} time servers' },
    sshOn: 'SSH on',
    sshOff: 'SSH off',
    password: 'Password login',
  },
  details: {
    title: 'Details',
    controllerTime: 'Controller time',
    phoneTime: 'Phone time',
    drift: 'Clock drift',
    copyHint: 'Press and hold an address to copy it.',
  },
  clock: {
    behind: '%{duration} behind',
    ahead: '%{duration} ahead',
    inSync: 'In sync',
    driftTitle: 'Clock is %{drift}',
    controllerTime: 'Controller %{time}',
    phoneTime: 'Phone %{time}',
    set: 'Set to phone time',
    setting: 'Setting the clock',
    wasSet: 'Clock set to phone time',
    readFailed: {
      title: 'Could not read the clock',
      message: 'The controller’s time may be wrong. Set it to be sure.',
    },
    setFailed: {
      title: 'Could not set the clock',
      message:
        'The controller did not confirm the phone’s time. Its other settings are unchanged. Try again.',
    },
  },
  lost: {
    title: 'Connection lost',
    message: 'Check the cable and the controller’s LED.',
    reconnect: 'Reconnect',
    reconnecting: 'Reconnecting',
  },
  expired: {
    title: 'Session ended',
    message: 'The app logs out after 3 minutes in the background.',
  },
  discard: {
    action: 'Discard changes',
    title: { one: 'Discard 1 change?', other: 'Discard %{count} changes?' },
    message: 'This clears what you entered. It changes nothing on the controller.',
    confirm: 'Discard',
  },
  disconnectWithEdits: {
    title: 'Disconnect without applying?',
    message: {
      one: '1 change has not been applied and will be discarded.',
      other: '%{count} changes have not been applied and will be discarded.',
    },
    confirm: 'Discard and disconnect',
  },
} as const;
