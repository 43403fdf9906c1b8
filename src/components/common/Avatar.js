import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from './Text';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}

/** A circle with the initials of `name`, or with a short `label` such as a step number. */
export function Avatar({ name = '', label, size = 36, isFilled = false }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, borderColor: colors.border },
        { backgroundColor: isFilled ? colors.textPrimary : colors.inputBackground },
      ]}
    >
      <Text
        variant={size > 44 ? 'subtitle' : 'badge'}
        color={isFilled ? 'surface' : 'textPrimary'}
        allowFontScaling={false}
      >
        {label ?? getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
