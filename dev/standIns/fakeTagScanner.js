import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../src/components/common';

/** Stands in for the camera: what is typed here is reported as a scanned code. */
function Viewfinder({ isTorchOn, onScan }) {
  const [code, setCode] = useState('');
  return (
    <View style={styles.viewfinder}>
      <TextField
        isLabelHidden
        label="Code in front of the camera"
        placeholder={isTorchOn ? 'Torch on' : 'Fake scan'}
        value={code}
        onChange={setCode}
        onSubmitEditing={() => onScan(code)}
      />
    </View>
  );
}

export const fakeTagScanner = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  readPhoto: async () => [window.prompt('Which code is in this photo?')].filter(Boolean),
  Viewfinder,
};

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', paddingHorizontal: '22%' },
});
