import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { StyleSheet } from 'react-native';

const BARCODE_TYPES = [
  'qr',
  'datamatrix',
  'aztec',
  'pdf417',
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf14',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
];

// On Android `data` is a display value, which can leave out part of what is encoded.
const getCode = (result) => result.raw ?? result.data;

function toPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function Viewfinder({ isTorchOn, onScan, onError }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={(result) => onScan(getCode(result))}
      onMountError={onError}
    />
  );
}

/** A permission state is `granted`, `denied`, or `blocked` if only Settings can change it. */
export const tagScanner = {
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  /** Resolves with the codes in a photo. iOS finds only QR codes this way. */
  readPhoto: async (uri) => (await scanFromURLAsync(uri, BARCODE_TYPES)).map(getCode),
  Viewfinder,
};
