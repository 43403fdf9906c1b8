import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', size = 36, isRound = false }) {
  const { tones } = useTheme();
  const borderRadius = isRound ? size / 2 : size * 0.28;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].fill },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
