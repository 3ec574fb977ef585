export const stock = {
  scanner: {
    hint: 'Point the camera at a barcode or a QR code.',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    typeCode: 'Or type the code',
    useCode: 'Use code',
    deniedTitle: 'Camera access is off',
    deniedReason:
      'Fixlane needs the camera to read codes. Allow it in the settings, or type the code below.',
    failedTitle: 'The camera did not start',
    failedGuidance: 'Close other apps that use it, or type the code below.',
  },
};
