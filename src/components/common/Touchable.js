import { Pressable, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../theme';

/**
 * The base of everything tappable: a role, a label, a pressed state and the minimum target size.
 * Without `onPress` it is a plain view.
 */
export function Touchable({ role = 'button', label, onPress, isDisabled, style, ...otherProps }) {
  if (!onPress) return <View style={style}>{otherProps.children}</View>;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...otherProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
