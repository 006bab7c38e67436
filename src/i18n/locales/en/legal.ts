export const legal = {
  'legal.terms.title': 'Terms of Use',
  'legal.terms.summary':
    'What you make is yours. These terms cover the app, its artwork and Bobbin Pro.',
  'legal.work.heading': 'Your work',
  'legal.work.body':
    'You keep all rights to your drawings, recordings and films. If you sign in, you allow us to store and copy them only to sync them between your devices. Use only pictures and voices that you have the right to use.',
  'legal.catalog.heading': 'Puppets, scenery and music',
  'legal.catalog.body':
    'You may use the puppets, scenery, sounds and music in films that you make with Bobbin, and publish those films anywhere, also after a subscription ends. You may not pass them on as separate files.',
  'legal.subscription.heading': 'Bobbin Pro',
  'legal.subscription.body':
    'Pro is a monthly or yearly subscription, billed by your app store at the price shown before you buy. After any free trial it renews until you cancel it in your store account, at least 24 hours before the next period. The store handles refunds.',
  'legal.expiry.heading': 'When Pro ends',
  'legal.expiry.body':
    'Your projects and films stay. A project with Pro puppets or music still opens and can be edited, but exporting it needs Pro again.',
  'legal.conduct.heading': 'Fair use',
  'legal.conduct.body':
    'Don’t use an account to store unlawful material or to disrupt the service. We may close an account that does. Children need a parent’s or guardian’s permission to create an account or subscribe.',
  'legal.availability.heading': 'Availability',
  'legal.availability.body':
    'Sync can be interrupted and is not a backup, so save the films that matter to you. Nothing here limits the rights that the law gives you as a consumer.',
  'legal.privacy.title': 'Privacy Policy',
  'legal.privacy.summary':
    'Bobbin has no ads and no tracking. Without an account, we receive none of your work.',
  'legal.camera.heading': 'Camera',
  'legal.camera.body':
    'Motion capture reads your pose on this device. Camera images are never saved or uploaded. Only the puppet’s movement becomes part of your project.',
  'legal.media.heading': 'Microphone and photos',
  'legal.media.body':
    'The microphone is on only while you record. Recordings and the pictures that you import are stored with your project. Bobbin reads only the photos that you pick, and adds a film to your gallery only when you ask.',
  'legal.account.heading': 'If you sign in',
  'legal.account.body':
    'We store your email address to send you sign-in codes, and the projects and films in your account, with their drawings and recordings, to sync them. Our server sees your IP address and uses it to limit abuse. We don’t sell your data.',
  'legal.purchases.heading': 'Purchases',
  'legal.purchases.body':
    'Your app store handles payment. Bobbin learns only which plan you have and when it ends, never your payment details.',
  'legal.deletion.heading': 'Deleting your data',
  'legal.deletion.body':
    'Delete account, in Settings, erases your email address and everything in your account from our server. The copies on this device stay until you delete them or remove the app.',
} as const;
