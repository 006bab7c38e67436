export const photo = {
  'photo.choose': 'Choose Photo',
  'photo.chooseAnother': 'Try Another',
  'photo.continue': 'Continue',
  'photo.error.blank': 'No drawing found',
  'photo.error.blank.detail':
    'This picture looks blank. Move closer, or go over faint lines with a darker pen.',
  'photo.error.storage': 'Couldn’t save the cut-out',
  'photo.error.storage.detail':
    'Your device may be out of space. Free some up and try again.',
  'photo.error.tooLarge': 'This photo is too large',
  'photo.error.tooLarge.detail':
    'Photos can have up to {{megapixels}} megapixels. Crop it, or choose a smaller one.',
  'photo.error.unreadable': 'Couldn’t open this file',
  'photo.error.unreadable.detail':
    'It’s damaged, or it isn’t a picture. Choose a JPEG, PNG, HEIC or WebP photo.',
  'photo.heading': 'From paper to puppet',
  'photo.layerName': 'Photo',
  'photo.preview': 'Your drawing without the paper',
  'photo.preview.detail': 'Next, you can erase leftovers and add colour.',
  'photo.processing': 'Cutting it out',
  'photo.processing.detail': 'This takes a few seconds.',
  'photo.tip.frame': 'Fill the photo with the page',
  'photo.tip.frame.detail': 'Plain paper without lines works best.',
  'photo.tip.pose': 'Draw arms and legs apart',
  'photo.tip.pose.detail': 'That way each one can move by itself.',
  'photo.tip.privacy': 'Your photo stays on this device',
  'photo.tip.privacy.detail': 'Bobbin keeps only the cut-out.',
  'photo.title': 'Photo of a Drawing',
} as const;
