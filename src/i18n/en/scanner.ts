export const scannerMessages = {
  title: 'Scanner',
  hint: 'Point the camera at a label, a barcode or a container’s code.',
  codeLabel: 'Or type the code',
  codePlaceholder: 'SKU or barcode',
  lookUp: 'Look up',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  lookUpFailed: 'That code couldn’t be looked up. Try again.',
  codeTooLong: 'That code is too long. A barcode has at most {{limit, number}} characters.',
  denied: {
    title: 'Relot can’t use the camera',
    message: 'Allow the camera in Settings to scan, or type the code.',
    action: 'Open Settings',
  },
} as const;
