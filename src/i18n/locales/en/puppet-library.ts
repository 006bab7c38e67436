export const puppetLibrary = {
  'puppetLibrary.title': 'Puppet Library',
  'puppetLibrary.filter.all': 'All',
  'puppetLibrary.filter.free': 'Free',
  'puppetLibrary.filter.pro': 'Pro',
  'puppetLibrary.filter.mine': 'My Characters',
  'puppetLibrary.mine.emptyTitle': 'No characters yet',
  'puppetLibrary.mine.emptyMessage':
    'Draw one and give it bones, and it can star in all your cartoons.',
  'puppetLibrary.mine.failedTitle': 'Characters didn’t load',
  'puppetLibrary.mine.failed': 'Couldn’t look through all your projects.',
  'puppetLibrary.mine.layerLimit':
    'Too many layers: this character has {{layerCount}}, and the scene has room for {{freeLayerCount}}.',
  'puppetLibrary.rigged': 'Already rigged',
  'puppetLibrary.lockedPuppet': '{{name}}, needs Pro',
  'puppetLibrary.add': 'Add {{name}}',
  'puppetLibrary.unlock': 'Unlock with Pro',
} as const;
