export const scan = {
  title: 'Scan',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  privacy: 'Nothing is saved or sent',
  hint: 'Fill the lens with one Pokémon.\nKeep your phone steady.',
  subjects: { card: 'Cards', toy: 'Toys', drawing: 'Drawings', picture: 'Pictures' },
  status: {
    starting: 'Warming up the lens…',
    searching: 'Searching…',
    notFound: 'No creature found, try more light',
    uncertain: 'Is it one of these? Tap it',
    holding: 'Hold still…',
    matched: 'Got it!',
  },
  percent: '{{percent}}%',
  guessLabel: '{{name}}, {{percent}}% match',
  openSettings: 'Open Settings',
  settingsFailed: 'Settings did not open. Find Chatterdex in your phone’s settings.',
  problems: {
    prompting: {
      title: 'Let the lens see',
      message: 'Allow the camera, and the lens will name the Pokémon on your cards, toys and drawings.',
    },
    denied: {
      title: 'The camera is switched off',
      message: 'The lens needs the camera to recognise Pokémon on cards, toys and drawings. Allow it in Settings.',
    },
    camera: {
      title: 'No camera available',
      message: 'This device has no camera, or another app is using it. You can still look up any Pokémon by name.',
    },
    model: {
      title: 'The scanner did not start',
      message: 'Close other apps and check that your phone has free space, then try again.',
    },
  },
};
