import { Pressable, StyleSheet, Switch } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../theme';
import { Row } from './Layout';
import { ListRow } from './ListGroup';

const SWITCH_HEIGHT = 28;

/** The whole row toggles, because the switch alone is too small for a glove. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  const { colors, tones } = useTheme();
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={(TOUCH_TARGET - SWITCH_HEIGHT) / 2}
        trackColor={{ false: tones.neutral.indicator, true: colors.primary }}
        thumbColor={colors.switchThumb}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 }, switch: { alignSelf: 'center' } });
