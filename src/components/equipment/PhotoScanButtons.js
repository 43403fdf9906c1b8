import { useState } from 'react';
import { Platform } from 'react-native';
import { PHOTO_DENIAL_TITLES } from '../../config/photos';
import { useServices } from '../../hooks/useServices';
import { Banner, Button, ButtonRow } from '../common';

const NO_CODE_NOTICE = {
  title: 'No code found in that photo',
  message: Platform.select({
    ios: 'Photos work for QR codes only. Point the camera at a barcode, or type the tag.',
    default: 'Scan the tag with the camera, or type it below.',
  }),
};

/** Reads the codes in a new or stored photo, and passes them to `onRead`. */
export function PhotoScanButtons({ onRead }) {
  const { openSettings, photoPicker, tagScanner } = useServices();
  const [notice, setNotice] = useState(null);

  async function readPhoto(source) {
    if (!(await photoPicker[source].requestPermission())) {
      const action = (await photoPicker[source].canAskAgain())
        ? { title: 'Allow access', onPress: () => scanPhoto(source) }
        : { title: 'Open Settings', onPress: openSettings };
      setNotice({
        title: PHOTO_DENIAL_TITLES[source],
        message: 'Turn it on, or type the tag.',
        action,
      });
      return;
    }
    setNotice(null);
    const [uri] = await photoPicker[source].launch(1);
    if (!uri) return;
    const codes = await tagScanner.readPhoto(uri);
    if (codes.length > 0) onRead(codes);
    else setNotice(NO_CODE_NOTICE);
  }

  function scanPhoto(source) {
    return readPhoto(source).catch(() => setNotice(NO_CODE_NOTICE));
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="camera-outline"
          title="Take photo"
          onPress={() => scanPhoto('camera')}
        />
        <Button
          variant="secondary"
          icon="images-outline"
          title="Choose photo"
          onPress={() => scanPhoto('library')}
        />
      </ButtonRow>
      {notice && <Banner tone="warning" {...notice} />}
    </>
  );
}
