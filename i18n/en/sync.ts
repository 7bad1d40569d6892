export const sync = {
  title: 'Cloud sync',
  status: {
    off: 'Off',
    syncing: 'Syncing…',
    timeout: 'The cloud took too long to answer',
    unauthorized: 'Signed out of cloud',
    refused: 'The cloud could not sync right now',
    storage: 'Could not save. Check your free space',
  },
  neverSynced: 'Not synced yet',
  syncedJustNow: 'Last synced just now',
  syncedAgo: 'Last synced {{distance}}',
  syncNow: 'Sync now',
  signIn: 'Sign in again',
  dataIsSafe: 'Your collection is safe on this phone',
};
