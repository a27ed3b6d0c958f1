module.exports = {
  dependencies: {
    // Its ML Kit pods cannot link for a simulator on Apple silicon. iOS uses native/useQrOutput.ios.ts instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
