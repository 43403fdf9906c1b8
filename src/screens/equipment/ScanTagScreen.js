import { useRef, useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import { Button, Screen, Text, TextField } from '../../components/common';
import { LiveScanner } from '../../components/equipment/LiveScanner';
import { PhotoScanButtons } from '../../components/equipment/PhotoScanButtons';
import { UnknownTagSheet } from '../../components/equipment/UnknownTagSheet';
import { useFindEquipment } from '../../hooks/useEquipment';
import { useServices } from '../../hooks/useServices';

export function ScanTagScreen({ navigation }) {
  const { haptics } = useServices();
  const findEquipment = useFindEquipment();
  const [typedTag, setTypedTag] = useState('');
  const [unknownTag, setUnknownTag] = useState(null);
  // The camera reports a code on every frame, also while this screen is closing.
  const hasResultRef = useRef(false);
  const dismissedCodesRef = useRef(new Set());

  /** A label often has several codes, such as the maker's beside the tag. */
  function lookUpCodes(codes) {
    if (hasResultRef.current) return;
    hasResultRef.current = true;
    const item = codes.map(findEquipment).find(Boolean);
    if (item) {
      haptics.notifySuccess();
      navigation.replace('EquipmentDetail', { id: item.id });
    } else {
      haptics.notifyError();
      setUnknownTag(codes[0].trim());
    }
  }

  /** An unknown code that was dismissed is still in view, and must not hide the tag beside it. */
  function lookUpLiveCode(code) {
    if (!dismissedCodesRef.current.has(code.trim())) lookUpCodes([code]);
  }

  function resumeScanning() {
    dismissedCodesRef.current.add(unknownTag);
    setUnknownTag(null);
    hasResultRef.current = false;
  }

  const hasTypedTag = typedTag.trim() !== '';
  const lookUpTypedTag = () => hasTypedTag && lookUpCodes([typedTag]);

  return (
    <Screen title="Scan tag">
      <LiveScanner onScan={lookUpLiveCode} />
      <Text variant="secondary" align="center">
        Reads barcodes and QR codes, even offline.
      </Text>
      <PhotoScanButtons onRead={lookUpCodes} />
      <TextField
        label="Or type the tag"
        placeholder="Code on label"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.titleLength}
        value={typedTag}
        onChange={setTypedTag}
        onSubmitEditing={lookUpTypedTag}
        right={<Button title="Find" isDisabled={!hasTypedTag} onPress={lookUpTypedTag} />}
      />
      {unknownTag !== null && (
        <UnknownTagSheet
          tagCode={unknownTag}
          onClose={resumeScanning}
          onSearch={() =>
            navigation.popTo('Tabs', { screen: 'Equipment', params: { query: unknownTag } })
          }
          onCreate={() =>
            navigation.replace('EquipmentForm', { initialValues: { tagCode: unknownTag } })
          }
        />
      )}
    </Screen>
  );
}
