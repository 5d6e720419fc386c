export const login = {
  title: 'Log in',
  username: 'Username',
  password: 'Password',
  submit: 'Log in',
  pausedFor: 'Login paused for %{count} s',
  retryIn: 'Try again in %{count} s',
  connecting: 'Connecting',
  usernameRequired: 'Enter the username',
  passwordRequired: 'Enter the password',
  wrongPassword: 'Wrong username or password. Try again.',
  wrongStoredPassword:
    'The controller rejected this login. Check the username, or turn the switch off and type the password.',
  useDefaultPassword: 'Use stored default password',
  useProfilePassword: 'Use password of “%{name}”',
  unlockPrompt: 'Unlock the stored password for %{name}',
  unlockHint: 'Your phone asks you to unlock it when you log in.',
  invalidatedHint: 'Store the erased password again in Settings.',
  storeHint: 'You can store a default password in Settings.',
  fingerprint: 'SHA-256 fingerprint · %{keyType}',
  firstContact: {
    title: 'Trust this controller?',
    message:
      'This is your first connection to %{name}. Your password is sent only after you trust it.',
    trust: 'Trust',
  },
  keyChanged: {
    title: 'Controller identity changed',
    message:
      'This is expected after a factory reset. Otherwise another device may be posing as %{name}. No password was sent.',
    trustedKey: 'Trusted on %{date}',
    presentedKey: 'Presented now',
    disconnect: 'Disconnect',
    replace: 'Replace and continue',
  },
  replaceKey: {
    title: 'Replace the trusted key?',
    message:
      'Continue only if you know why the key of %{name} changed. The old key is removed, and your password goes to the device with this one.',
    confirm: 'Replace key',
  },
  failure: {
    noAnswer: {
      title: 'No answer',
      message:
        'Nothing answers at %{address}. Check the address, the cable and that the LED is solid green, then try again.',
    },
    otherSubnet: {
      title: 'No answer from another subnet',
      message:
        'The controller seems to be in %{controllerSubnet}, and the phone is in %{phoneSubnet}. Plug into the controller’s network or give the phone an address there.',
    },
    disconnected: {
      title: 'No wired network',
      message: 'The controller cannot be reached. Plug in the adapter and cable, then try again.',
    },
    waitingForAddress: {
      title: 'The phone has no address yet',
      message: 'The cable is connected. Wait until the network gives an address, then try again.',
    },
    refused: {
      title: 'Connection refused',
      message:
        'A device is at %{address}, but the port is closed. It may still be starting, or SSH is off. Check the port and try again.',
    },
    blockedByVpn: {
      title: 'A VPN blocks the cable',
      message: 'Nothing reached the controller. Turn off the VPN on this phone, then try again.',
    },
    busy: {
      title: 'The device is busy',
      message: 'It is turning away new connections for a moment. Wait 20 seconds, then try again.',
    },
    notController: {
      title: 'Not a door controller',
      message:
        'The device at %{address} does not identify as a controller, so no password was sent. Check the address and port.',
    },
    unsupportedModel: {
      title: 'Model not supported',
      message: 'Use the desktop configuration tool for this model',
    },
    otherDevice: {
      title: 'Another controller answers',
      message:
        'The controller at %{address} has a different MAC address and was left unchanged. Go back to the list and choose yours again.',
    },
    hostKeyMismatch: {
      title: 'Identity changed while connecting',
      message:
        'The device presented a key that you have not trusted, so no password was sent. Log in again to compare the fingerprints.',
    },
    noCommonAlgorithm: {
      title: 'No secure connection possible',
      message:
        'The controller offers no encryption that Latchwire supports, so no password was sent. Use the desktop configuration tool.',
    },
    protocolError: {
      title: 'Unexpected reply',
      message:
        'Latchwire could not read the controller’s reply, and changed nothing. Try again, or restart the controller first.',
    },
    authenticationFailed: {
      title: 'Wrong username or password',
      message: 'The controller rejected the login. Log in again with its current password.',
    },
    paused: {
      title: 'Login paused',
      message: 'After three failed attempts on this controller, you have to wait 30 seconds.',
    },
    unlockCanceled: {
      title: 'Stored password not unlocked',
      message: 'Nothing was sent. Log in again to unlock it, or turn the switch off and type it.',
    },
    noScreenLock: {
      title: 'This phone has no screen lock',
      message:
        'A stored password needs one. Set a screen lock, or turn the switch off and type the password.',
    },
    passwordInvalidated: {
      title: 'The stored password was erased',
      message:
        'The phone erased it, which happens when its fingerprints or face data change. Type the password to log in.',
    },
    passwordUnreadable: {
      title: 'Could not read the stored password',
      message: 'Nothing was sent. Try again, or turn the switch off and type the password.',
    },
    trustNotSaved: {
      title: 'Could not save the trusted key',
      message: 'No password was sent. Free up storage on this phone, then log in again.',
    },
  },
} as const;
