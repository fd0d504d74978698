export const scanText = {
  title: 'Scan a barcode',
  typeIt: 'Type it',
  typeNumber: 'Type the number',
  hint: 'Hold the barcode inside the frame.',
  unreadableCode: 'That code isn’t a product’s. Try the barcode with a number under it.',
  lookingUp: 'Looking it up…',
  enterLabel: 'Enter the label instead',
  addAndScan: 'Add and scan another',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  number: {
    label: 'Barcode number',
    hint: 'Every digit under the bars, usually 8 or 13.',
    submit: 'Find it',
  },
  access: {
    undetermined: {
      title: 'Log it from the pack',
      message: 'Point your camera at a barcode, and Cairnwell fills in the figures for you.',
    },
    denied: {
      title: 'The camera is switched off',
      message:
        'Allow Cairnwell to use the camera in your phone’s settings, or type the number under the barcode.',
    },
    unavailable: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. Try again, or type the number under the barcode.',
    },
  },
  allow: 'Continue',
  privacy: 'The barcode is read on your phone. No picture is kept or sent.',
  androidPrivacy: 'The reader is Google’s ML Kit, which sends Google figures about its own use.',
  unknownBarcode: 'We don’t know this one yet. Copy its label once, and it will scan next time.',
  offline: 'You seem to be offline, so we couldn’t look this up. Copy its label to log it now.',
  lookupFailed: 'We couldn’t look this up just now. Copy its label to log it.',
};
