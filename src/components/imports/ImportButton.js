import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { TextLink } from '../common';

/** A header button that opens the import of `entity`. */
export function ImportButton({ entity }) {
  const navigation = useNavigation();
  return (
    <View style={styles.link}>
      <TextLink
        title="Import"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate('Import', { entity })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ link: { paddingRight: spacing.md } });
