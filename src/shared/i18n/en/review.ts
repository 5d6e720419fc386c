export const review = {
  title: 'Review & apply',
  apply: 'Write and activate',
  change: 'from %{oldValue} to %{newValue}',
  passwordReplaced: 'Will be replaced',
  blockedByErrors: {
    one: 'Tap the error to fix it first.',
    other: 'Fix the %{count} errors first. Tap one to open it.',
  },
  blockedByConnection: 'Connect to the controller first.',
  addressChange: {
    title: 'The address will change',
    static: 'The connection drops for a moment. The app then reconnects at %{host}.',
    dhcp: 'The connection drops for a moment. The app then finds the controller by its MAC address.',
  },
  returned: {
    conflictTitle: 'Changed on the controller meanwhile',
    conflictMessage: '%{fields}. This attempt wrote nothing. Check your changes and apply again.',
    newIssueTitle: 'Check your changes again',
    newIssueMessage: 'The last check found a new error or warning. This attempt wrote nothing.',
  },
  confirmWarnings: {
    title: { one: 'Apply despite this warning?', other: 'Apply despite %{count} warnings?' },
    confirm: 'Apply anyway',
  },
  empty: {
    title: 'Nothing to apply',
    message: 'The controller already has these settings.',
  },
} as const;
