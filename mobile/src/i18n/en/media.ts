export const media = {
  add: 'Add photo',
  change: 'Change photo',
  remove: 'Remove photo',
  view: 'View: {{label}}',
  sheetTitle: 'Add a photo',
  library: 'Choose from gallery',
  camera: 'Take a photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  loadAgain: '{{label}} did not load. Try again',
  notLoaded: 'The full photo did not load. Check your connection.',
  denied: {
    library: {
      title: 'Allow access to your photos',
      message:
        'Amps sees only the photos that you choose. To add one, allow Photos for Amps in your phone’s settings.',
    },
    camera: {
      title: 'Allow the camera',
      message: 'To take a photo, allow Camera for Amps in your phone’s settings.',
    },
    openSettings: 'Open settings',
    notNow: 'Not now',
  },
  problems: {
    not_an_image: 'That file is not a photo we can read. Choose a JPEG, PNG or WebP.',
    image_too_large: 'That photo is over 10 MB. Choose a smaller one.',
    image_too_many_pixels: 'That photo is too wide or too tall. Choose a smaller one.',
    image_unavailable: 'That photo is no longer available. Add it again.',
    image_quota: 'You have added too many photos today. Try again later.',
  },
};
