export const discovery = {
  title: 'Controllers',
  search: 'Search by name or MAC',
  rescan: 'Scan again',
  showGuide: 'Show setup guide',
  openTetheringSettings: 'Open tethering settings',
  controllerCount: { one: '1 controller', other: '%{formattedCount} controllers' },
  otherModels: 'Other models',
  link: {
    disconnected: 'No wired network',
    waitingForAddress: 'Cable connected',
    wired: 'Wired: %{ip}/%{prefix}',
    tethering: 'Tethering active',
  },
  scan: {
    disconnected: 'Scanning starts when you plug in.',
    waitingForAddress: 'The phone has no IP address yet.',
    running: 'Scanning · %{probedCount} of %{totalCount} addresses',
    idle: 'Watching for new controllers',
    blocked: 'Scanning is blocked',
  },
  row: {
    seenNow: 'Now',
    seenAgo: '%{duration} ago',
    notSeenFor: 'Not seen for %{duration}',
    configured: 'Configured',
    notVerified: 'Not verified',
    unsupported: 'Use the desktop configuration tool for this model',
    outsideSubnet: 'Other subnet',
  },
  empty: {
    disconnected: {
      title: 'Plug in to begin',
      message:
        'Attach the USB-C Ethernet adapter, then run a cable to the site network or straight to the controller.',
    },
    waitingForAddress: {
      title: 'Waiting for an address',
      message:
        'This can take a minute. If no address comes, try another port or ask whether this network has DHCP.',
    },
    permissionDenied: {
      title: 'Allow local network access',
      message:
        'Latchwire cannot find or reach controllers without it. Turn it on in your phone’s settings.',
    },
    blockedByVpn: {
      title: 'A VPN blocks the cable',
      message: 'No controller can be reached. Turn off the VPN on this phone, then scan again.',
    },
    searching: {
      title: 'Looking for controllers',
      message: 'A controller appears here once its LED shows solid green.',
    },
    notFound: {
      title: 'No controllers found',
      message: 'Latchwire keeps looking.',
    },
  },
  hints: {
    led: { title: 'Check the LED', message: 'It must show solid green.' },
    cable: { title: 'Check the cable', message: 'Push in the adapter and both plugs.' },
    tethering: { title: 'Check tethering', message: 'On for a direct cable, otherwise off.' },
  },
  noMatch: {
    title: 'No matching controller',
    message: 'Try part of the name, or the last four characters of the MAC.',
    showAll: 'Show all controllers',
  },
  subnetTooLarge: {
    title: 'Network too large to scan',
    message: 'Only controllers that announce themselves, or that you used before, are listed.',
  },
  listFull: {
    title: 'The list is full',
    message: 'It holds %{limit} controllers. The rest are not shown.',
  },
  connect: {
    title: 'Connect by address',
    host: 'Address',
    hostPlaceholder: 'IPv4 or IPv6',
    port: 'Port',
    submit: 'Connect',
    probing: 'Looking for a controller',
    hostError: {
      required: 'Enter the controller’s address',
      invalidAddress: 'Invalid address',
      hostOnly: 'Enter the address alone, with nothing before or after it',
      noWiredLink: 'Plug in the cable to use a link-local address',
    },
    invalidPort: 'Enter a port from 1 to 65535',
  },
} as const;
