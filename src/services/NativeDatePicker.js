import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../theme';

// Android has no combined dialog, so "datetime" asks for the date and then the time.
function AndroidDatePicker({ mode, value, onConfirm, onCancel, ...rangeProps }) {
  const [chosenDate, setChosenDate] = useState(null);
  const needsTime = mode === 'datetime' && chosenDate === null;
  // The library reopens its dialog when a handler's identity changes, so the first ones are kept.
  const [handlers] = useState(() => ({
    chooseDate: (_event, date) => setChosenDate(date),
    confirm: (_event, date) => onConfirm(date),
    cancel: onCancel,
  }));
  return (
    <DateTimePicker
      mode={chosenDate ? 'time' : 'date'}
      value={chosenDate ?? value}
      onValueChange={needsTime ? handlers.chooseDate : handlers.confirm}
      onDismiss={handlers.cancel}
      {...rangeProps}
    />
  );
}

function IosDatePicker({ mode, value, onConfirm, onCancel, ...rangeProps }) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={styles.actions}>
            <Button title="Cancel" color={colors.primary} onPress={onCancel} />
            <Button title="Done" color={colors.primary} onPress={() => onConfirm(date)} />
          </View>
          <DateTimePicker
            display="inline"
            mode={mode}
            value={date}
            onValueChange={(_event, nextDate) => setDate(nextDate)}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            {...rangeProps}
          />
        </View>
      </View>
    </Modal>
  );
}

/** Shows the platform's picker while mounted. `mode` is "date" or "datetime". */
export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
