export default {
  source: { camera: 'Camera', library: 'Photos', pdf: 'PDF' },
  add: { camera: 'Open camera', library: 'Choose photos', pdf: 'Choose a PDF' },
  position: '{{number}} of {{total}}',
  open: 'Open {{title}}, file {{number}}',
  previous: 'Previous',
  next: 'Next',
  remove: 'Remove file {{number}}',
  uploading: 'Uploading file {{number}}',
  retryUpload: 'Retry file {{number}}',
  openSettings: 'Settings',
  missing: 'That file is no longer on this device. Remove it and add it again.',
  unreadablePdf: "This PDF can't be shown. It may be damaged or protected by a password.",
  pickerError: {
    cameraDenied:
      "Gablebook isn't allowed to use the camera. Allow it in Settings, or go on without a photo.",
    photosDenied:
      "Gablebook isn't allowed to see your photos. Allow it in Settings, or go on without a photo.",
    tooLarge: 'That file is over {{megabytes}} MB. Choose a smaller one.',
    tooMany: 'At most {{maxCount}} photos fit, so the rest were left out.',
    unreadable: "That file couldn't be opened. Try a JPEG or PNG photo.",
  },
};
