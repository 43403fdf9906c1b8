import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../common';

/** A header button that opens the import of `entity`. */
export function ImportButton({ entity }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="document-attach-outline"
      label="Import a spreadsheet"
      onPress={() => navigation.navigate('Import', { entity })}
    />
  );
}
