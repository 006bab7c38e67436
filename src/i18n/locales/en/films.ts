export const films = {
  'films.emptyTitle': 'Your films will appear here',
  'films.emptyMessage': 'Open a project and export it to make your first film.',
  'films.earlier': 'Earlier',
  'films.count_one': '1 film',
  'films.count_other': '{{count}} films',
  'films.frameCount_one': '1 frame',
  'films.frameCount_other': '{{count}} frames',
  'films.play': 'Play {{title}}',
  'films.share': 'Share {{title}}',
  'films.menu': 'More for {{title}}',
  'films.saveToGallery': 'Save to Gallery',
  'films.savedToGallery': 'Saved to your gallery',
  'films.tooManyFrames':
    'The gallery takes up to {{maxCount}} frames. Share the ZIP file instead.',
  'films.galleryDenied.title': 'Bobbin can’t save to your gallery',
  'films.galleryDenied.message':
    'Allow access to photos in Settings, or share the film instead.',
  'films.saving': 'Saving to your gallery…',
  'films.notSynced': 'Not synced',
  'films.downloading': 'Downloading',
  'films.downloadFailed': 'Download failed · Retry',
  'films.signInToDownload': 'Sign in to this film’s account to download it.',
  'films.removeDownload': 'Remove Download',
  'films.removeDownloadDetail':
    'Frees {{size}}. The film stays in your account.',
  'films.delete.title': 'Delete “{{title}}”?',
  'films.delete.message': 'This film can’t be restored. Its project stays.',
  'films.delete.syncedMessage':
    'This film is deleted from all your devices and can’t be restored. Its project stays.',
  'films.playbackFailed': 'We couldn’t play this film.',
  'films.missing': 'This film is no longer here',
} as const;
