export const puppetry = {
  'puppetry.subtitle': 'Starts at {{time}}',
  'puppetry.blockName': 'Performance',
  'puppetry.start': 'Start performing',
  'puppetry.stop': 'Stop performing',
  'puppetry.undoTake': 'Undo take',
  'puppetry.voice': 'Record my voice too',
  'puppetry.voiceRefused':
    'Bobbin can’t use the microphone. You can still perform without your voice.',
  'puppetry.tip.character': 'Drag a character',
  'puppetry.tip.characterDetail': 'It turns and walks after your finger',
  'puppetry.tip.hand': 'Drag a hand',
  'puppetry.tip.handDetail': 'Grab a ring to wave or point',
  'puppetry.tip.prop': 'Drag a prop',
  'puppetry.tip.propDetail': 'Make it bounce, float or fly',
  'puppetry.status.idle': 'Tap record, then drag on the stage',
  'puppetry.status.playing': 'Playing your scene',
  'puppetry.status.starting': 'Starting',
  'puppetry.status.recording': 'Recording',
  'puppetry.status.saving': 'Matching the mouth',
  'puppetry.outcome.user': 'Take added. Record again to layer another.',
  'puppetry.outcome.interruption': 'We saved what you recorded',
  'puppetry.outcome.limit': 'Take added. That’s as long as it can be.',
  'puppetry.outcome.silent':
    'We didn’t hear anything, so only the movement was added.',
  'puppetry.outcome.empty':
    'Nothing moved. Drag on the stage while it records.',
  'puppetry.empty.message': 'Then you can move it with your finger.',
} as const;
