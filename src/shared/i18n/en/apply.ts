export const apply = {
  title: 'Applying changes',
  position: '%{name} · step %{stepNumber} of %{stepCount}',
  keepConnected: 'Keep the cable connected and the app open.',
  keepAppOpen: 'Do not close the app.',
  stopWaiting: 'Stop waiting',
  checkAgain: 'Check again',
  nextController: 'Next controller',
  backToOverview: 'Back to overview',
  seconds: '%{seconds} s',
  stepStatus: { failed: 'Failed', unconfirmed: 'Not confirmed by the controller' },
  steps: {
    validate: {
      title: 'Validate',
      pending: 'Check the changes',
      running: 'Checking the changes',
      ok: 'Changes checked',
      failedTitle: 'Validation failed',
    },
    write: {
      title: 'Write',
      pending: 'Save the configuration',
      running: 'Saving the configuration',
      ok: 'Configuration saved',
      failedTitle: 'Write failed',
    },
    activate: {
      title: 'Activate',
      pending: 'Switch to the new settings',
      running: 'Switching over',
      ok: 'Accepted by the controller',
      failedTitle: 'Activation failed',
    },
    reconnect: {
      title: 'Reconnect',
      pending: 'Log in again',
      running: 'Logging in again',
      ok: 'Connected again',
      failedTitle: 'Reconnect failed',
    },
    verify: {
      title: 'Verify',
      pending: 'Read the settings back',
      running: 'Reading the settings back',
      ok: 'Settings match',
      failedTitle: 'Verification failed',
    },
    disableSsh: {
      title: 'Turn SSH off',
      pending: 'Only once the rest is verified',
      running: 'Turning SSH off',
      ok: 'SSH is off',
      failedTitle: 'Turning SSH off failed',
    },
  },
  waitingForHost: 'Waiting for %{host}',
  searchingByMac: 'Looking for its new address',
  replug: {
    title: 'Re-plug the cable or change the phone’s address',
    otherSubnet:
      'The controller is moving to %{controllerSubnet}, but this phone is on %{phoneSubnet}. The app keeps looking for up to 10 minutes.',
    noAddress:
      'The controller is moving to %{controllerSubnet}, but this phone has no wired address. The app keeps looking for up to 10 minutes.',
  },
  otherDevice: {
    title: 'Another device answers at %{hosts}',
    message: 'It does not have this controller’s identity, so no password was sent.',
  },
  verified: {
    title: 'Controller configured',
    sameAddress: '%{name} runs the new configuration, and every setting matches.',
    newAddress: '%{name} is back at its new address, and every setting matches.',
    exceptSshTitle: 'Configured except SSH',
    exceptSsh: 'Every other setting of %{name} is verified.',
    address: 'Address',
    time: 'Verified',
  },
  ssh: {
    off: {
      title: 'SSH is off',
      message: 'Once you disconnect, this app cannot connect to the controller again.',
    },
    stillOn: {
      title: 'SSH is still on',
      message: 'Turning it off failed. The controller still accepts logins.',
    },
    unconfirmed: {
      title: 'SSH may still be on',
      message: 'The controller did not confirm the change. SSH may be off now, or after a restart.',
    },
  },
  failures: {
    timeout: 'The controller did not answer in time. Check the cable and retry.',
    connectionClosed: 'The connection dropped. Check the cable and retry.',
    outputTooLarge: 'The controller sent more data than the app accepts. Restart it and retry.',
    uploadFailed:
      'The controller did not accept the file. Its storage may be full. Restart it and retry.',
    commandFailed: 'The controller reported an error. If a retry fails too, restart it.',
    protocolError:
      'The controller’s reply could not be read. If a retry fails too, check its firmware.',
    unreachable: 'The controller does not answer. Check the cable and its LED, then retry.',
    passwordRejected: 'The controller rejected the password. Go back and log in again.',
    addressInUse:
      'The new IP address is already in use on this network. Go back and choose another.',
    blockedByVpn: 'A VPN on this phone blocks the cable. Turn it off and retry.',
    recordFailed:
      'This change could not be saved in the history. Free up storage on the phone and retry.',
    rejected: 'The controller rejected the new settings. Retry, or go back to change them.',
    mismatch: 'The settings that were read back differ from yours. Retry to write them again.',
    internalError: 'Something went wrong in the app. A retry checks the controller first.',
  },
  rejectionReason: 'The controller’s reason',
  differingFields: 'Settings that differ',
  controllerState: {
    unchanged: {
      title: 'The controller is unchanged',
      message: 'It keeps its old settings, even after a restart.',
    },
    earlierRunUnverified: {
      title: 'An earlier change may apply at restart',
      message:
        'Nothing was changed this time, but the history has a change to this controller that is not verified.',
    },
    mayApplyAtRestart: {
      title: 'The new settings may apply at restart',
      message:
        'The old settings were active at the last check, but the new ones may be stored on the controller.',
    },
    partlyApplied: {
      title: 'Only some new settings are active',
      message: 'A restart may activate the rest.',
    },
  },
  notVerified: {
    title: 'Not verified',
    reasons: {
      timeout:
        'The controller did not come back in time. Check the cable and its LED, then check again.',
      stopped: 'You stopped waiting before the controller came back.',
      passwordRejected:
        'The controller answers, but rejected the login. Wait a moment and check again.',
      noLease:
        'The controller is on DHCP but has no address yet. Check the DHCP server, then check again.',
    },
    storedTitle: 'The new settings are stored',
    storedMessage:
      'They may be active already, or become active when the controller restarts. You can also check later, from the history.',
  },
  access: {
    title: 'Where the controller may be',
    firstHost: 'Try first',
    otherHost: 'Otherwise',
    dhcpAddress: 'An address from DHCP',
    password: 'Password',
    passwordStates: { old: 'Unchanged', new: 'The new one', either: 'The new or the old one' },
  },
  recordUpdateFailed: {
    title: 'The history was not updated',
    message:
      'This result could not be saved on the phone, so the history lists the change as not verified. Free up storage and check it from there.',
  },
} as const;
