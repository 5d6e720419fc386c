export const guide = {
  title: 'Setup guide',
  progress: 'Step %{step} of %{stepCount}',
  next: 'Next',
  start: 'Start',
  saveFailed: 'Latchwire cannot save on this phone. Free up storage and try again.',
  power: {
    title: 'Power on the controller',
    message: 'Wait until its LED shows solid green. Then it is ready for setup.',
  },
  cable: {
    title: 'Plug in your phone',
    message: 'Attach the USB-C Ethernet adapter and a network cable, in one of these two ways.',
    siteNetwork: 'Site network',
    siteNetworkHint: 'Use a port on the same network as the controller.',
    tethering: 'Tethering',
    tetheringHint: 'Plug straight into the controller and turn on Ethernet tethering.',
    direct: 'Direct cable',
    directHint: 'Plug straight into the controller. Getting an address can take a minute.',
  },
  find: {
    title: 'Let the app find it',
    message: 'The controller appears in the list within seconds. Tap it to log in and set it up.',
  },
} as const;
