export const puppetLibrary = {
  'puppetLibrary.title': 'Puppet Library',
  'puppetLibrary.filter.all': 'All',
  'puppetLibrary.filter.free': 'Free',
  'puppetLibrary.filter.pro': 'Pro',
  'puppetLibrary.rigged': 'Already rigged',
  'puppetLibrary.lockedPuppet': '{{name}}, needs Pro',
  'puppetLibrary.add': 'Add {{name}}',
  'puppetLibrary.unlock': 'Unlock with Pro',
} as const;
