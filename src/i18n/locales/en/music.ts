export const music = {
  'music.title': 'Music',
  'music.subtitle': 'Plays under the whole cartoon',
  'music.none': 'No music',
  'music.tracks': 'Soundtrack',
  'music.play': 'Preview {{name}}',
  'music.stop': 'Stop {{name}}',
  'music.locked': '{{name}}, needs Pro',
  'music.note':
    'Music loops to fit, fades out at the end and gets quieter when someone speaks.',
} as const;
