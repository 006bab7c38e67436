export const sync = {
  'sync.account.guest': 'Guest',
  'sync.account.expired': 'Signed out',
  'sync.account.online': 'Online',
  'sync.account.offline': 'Offline',
  'sync.now': 'Sync now',
  'sync.status.synced': 'Up to date',
  'sync.status.syncedAt': 'Last sync: {{date}}',
  'sync.status.syncing': 'Syncing…',
  'sync.status.offline': 'You’re offline',
  'sync.status.failed': 'Couldn’t sync',
  'sync.status.pending_one': '{{count}} change waiting',
  'sync.status.pending_other': '{{count}} changes waiting',
  'sync.status.nothingPending': 'No changes waiting',
  'sync.failure.unreachable': 'We couldn’t reach Bobbin. We’ll keep trying.',
  'sync.failure.failed': 'Something went wrong. We’ll keep trying.',
  'sync.failure.accountFull':
    'Your account is full. New work stays on this device until you delete a project or film.',
  'sync.failure.manifestQuotaExceeded':
    'Your account has reached its limit of projects and films. New work stays on this device until you delete some.',
  'sync.failure.deviceFull':
    'This device is out of storage. Free up some space.',
  'sync.failure.tooLarge':
    'A file is too large to sync. It stays on this device.',
  'sync.failure.damaged':
    'A damaged project isn’t uploaded. Edit it, then duplicate it to sync what’s left.',
  'sync.failure.conflict':
    'Another device changed the same project. We’ll keep both versions.',
  'sync.badge.label': 'Sync status of {{title}}: {{status}}',
  'sync.badge.synced': 'Synced',
  'sync.badge.syncing': 'Syncing',
  'sync.badge.waiting': 'Waiting',
  'sync.badge.conflict': 'Conflict',
  'sync.badge.error': 'Retry',
  'sync.badge.signedOut': 'Not syncing',
  'sync.badge.otherAccount': 'Another account',
  'sync.details.synced.title': 'Synced',
  'sync.details.synced.message':
    '“{{title}}” is saved in your account and appears on your other devices.',
  'sync.details.syncing.title': 'Syncing',
  'sync.details.syncing.message':
    'Your latest changes to “{{title}}” are on their way to your account.',
  'sync.details.waiting.title': 'Waiting for a connection',
  'sync.details.waiting.message':
    '“{{title}}” is saved on this device and will sync when you’re back online.',
  'sync.details.conflict.title': 'Changed on two devices',
  'sync.details.conflict.message':
    'Two devices changed this project at once, so we kept this version as a copy. Nothing is lost. Delete it if you don’t need it.',
  'sync.details.conflict.keep': 'Keep It',
  'sync.details.error.title': 'Couldn’t sync',
  'sync.details.error.message': '“{{title}}” is saved on this device.',
  'sync.details.signedOut.title': 'Sign in to sync',
  'sync.details.signedOut.message':
    '“{{title}}” belongs to an account that isn’t signed in. Changes stay on this device until it is.',
  'sync.details.otherAccount.title': 'From another account',
  'sync.details.otherAccount.message':
    '“{{title}}” belongs to another account, so it doesn’t sync with this one. You can still edit it here.',
} as const;
