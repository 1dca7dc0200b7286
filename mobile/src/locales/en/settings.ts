export const settings = {
  preferences: 'Preferences',
  account: 'Account',
  language: 'Language',
  workplace: 'Working at',
  switchTo: { owner: 'Switch to my pets', staff: 'Switch to practice mode' },
  switchToHint: { owner: 'Use the app as a pet owner', staff: 'Today, patients and billing' },
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutEffect: 'Saved files and reminders are removed from this device.',
  profile: {
    title: 'Profile',
    address: 'Postal address',
    addressHelp: 'It is printed on your bills.',
  },
  practices: {
    title: 'Linked practices',
    none: 'No practice yet',
    noneHint: 'Ask your practice for an invitation, then enter its code here.',
    redeem: 'Enter an invitation',
    call: 'Call {{name}} on {{phone}}',
  },
  delete: {
    title: 'Delete account',
    action: 'Delete my account',
    question: 'Delete your account?',
    done: 'Your account is deleted. Sign in within {{days}} days to undo this.',
    now: {
      title: 'At once',
      text: 'You are signed out everywhere, and your future appointments are cancelled.',
    },
    undo: {
      title: 'For {{days}} days',
      text: 'Signing in again brings your account back. Cancelled appointments stay cancelled.',
    },
    erased: {
      title: 'After {{days}} days',
      text: 'Your login, links to practices, contact details, stored mail and public certificate pages are erased.',
    },
    kept: {
      title: 'What stays',
      text: 'Invoices, signed documents and clinical records stay with the practice.',
    },
  },
};
