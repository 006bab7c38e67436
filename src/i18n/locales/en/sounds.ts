export const sounds = {
  'sounds.title': 'Sounds',
  'sounds.subtitle': 'Tap a sound to hear it',
  'sounds.add': 'Add {{name}} at {{time}}',
  'sounds.listen': 'Listen',
  'sounds.stopListening': 'Stop listening',
  'sounds.deleteClip': 'Delete clip',
  'sounds.volume': 'Volume',
  'sounds.playbackFailed': 'Couldn’t play the sound. Please try again.',
  'sounds.storageFull':
    'Not enough storage to play the sound. Free up some space.',
} as const;
