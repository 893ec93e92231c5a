export const appLockMessages = {
  rowTitle: 'App lock',
  rowSubtitleOff: 'Face, fingerprint or passcode',
  rowSubtitleOn: 'Locks after a minute away',
  title: 'Journal locked',
  message: 'Use your face, fingerprint or passcode to open Dockleaf.',
  unlock: 'Unlock',
  emergency: 'In an emergency, call your local emergency number.',
  prompts: {
    unlock: 'Unlock your journal',
    enable: 'Turn on app lock',
    disable: 'Turn off app lock',
  },
  errors: {
    cancelled: null,
    no_passcode: 'To use app lock, first set a passcode in your phone’s settings.',
    too_many_attempts: 'Too many attempts. Wait a moment, then try again with your passcode.',
    failed: 'Your phone couldn’t confirm it’s you. Please try again.',
    unexpected: 'App lock didn’t change. Check that your phone has free storage, then try again.',
  },
  passcodeMissing: 'App lock is paused until this phone has a passcode again.',
  screenPrivacyError: 'Your journal may show in the app switcher. Restart Dockleaf to hide it.',
};
