import { Switch } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../theme';
import { ListRow } from './ListGroup';

const SWITCH_HEIGHT = 28;

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  const { colors, tones } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={(TOUCH_TARGET - SWITCH_HEIGHT) / 2}
          trackColor={{ false: tones.neutral.indicator, true: colors.primary }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
