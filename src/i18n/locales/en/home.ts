export const home = {
  'home.wordmark': 'Bobbin',
  'home.settings': 'Settings',
  'home.tabs': 'Library',
  'home.tab.projects': 'Projects',
  'home.tab.films': 'Films',
  'home.new': 'New',
  'home.newProject': 'New Project',
  'home.pro.title': 'Bobbin Pro',
  'home.pro.benefits': 'Every puppet, 4K export',
  'home.pro.trial': 'Try 1 week free',
  'home.recent': 'Recent',
  'home.projectCount_one': '{{count}} project',
  'home.projectCount_other': '{{count}} projects',
  'home.empty.title': 'Create your first character',
  'home.empty.message':
    'Draw your own or pick a felt puppet, then make it move and talk.',
  'home.empty.signIn': 'Sign in to sync your projects',
  'home.project.tooNew': 'Update Bobbin to open this',
  'home.project.damagedTitle': 'Damaged project',
  'home.project.damaged': 'Its files can’t be read',
  'home.rename.title': 'Rename project',
  'home.copySuffix': ' copy',
  'home.delete.title': 'Delete “{{title}}”?',
  'home.delete.message':
    'You can restore it from Recently Deleted in Settings for 30 days. Its films stay.',
  'home.openFailed': 'We couldn’t open this project.',
  'home.changeFailed': 'We couldn’t save that change.',
  'home.storageFull': 'Not enough storage. Free up some space first.',
  'home.project.unknownDate': 'Date unknown',
  'home.delete.damagedMessage':
    'A damaged project can’t be restored. Its films stay.',
  'home.recovery.previousRevision':
    'The latest save was damaged, so we opened the one before it.',
  'home.recovery.partial':
    'Parts of this project are damaged. We opened what we could.',
} as const;
