import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { addDays } from '../../../domain/dates';
import { addWeeks, getTaskStatus } from '../../../domain/tasks';
import { TASK_STATUS_STYLES, WEEKDAY_NAMES } from '../../config/tasks';
import { useSiteDates } from '../../hooks/useSiteTime';
import { radii, spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { formatDate } from '../../utils/siteTime';
import { Card, IconButton, Row, Stack, Text, Touchable } from '../common';

// Seven columns share the phone's width, whatever the text size.
const MAX_FONT_SCALE = 1.3;
const MIN_ROW_WIDTH = 7 * TOUCH_TARGET;
const MIN_INSET_ROW_WIDTH = MIN_ROW_WIDTH + 2 * (spacing.lg + spacing.sm);

/** Seven touch targets fit in a card, or only from edge to edge of the screen, or not in one row. */
function getLayout(windowWidth) {
  if (windowWidth >= MIN_INSET_ROW_WIDTH) return 'inset';
  return windowWidth >= MIN_ROW_WIDTH ? 'edgeToEdge' : 'twoRows';
}

function formatWeek(weekStart) {
  const weekEnd = addDays(weekStart, 6);
  const isSameMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  return `${formatDate(weekStart, 'MMM D')} – ${formatDate(weekEnd, isSameMonth ? 'D' : 'MMM D')}`;
}

/** Returns the tone of the most urgent task of a day, or null if it has none. */
function getDayTone(statuses, date, today) {
  const status = Object.keys(TASK_STATUS_STYLES).find((key) => statuses.includes(key));
  if (!status) return null;
  return status === 'pending' && date > today ? 'neutral' : TASK_STATUS_STYLES[status].tone;
}

function Day({ date, statuses, today, isSelected, isWide, onPress }) {
  const { colors, tones } = useTheme();
  const isToday = date === today;
  const tone = getDayTone(statuses, date, today);
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, ...(isToday && { color: 'surface' }) };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={`${formatDate(date, 'dddd, MMM D')}, ${formatCount(statuses.length, 'task')}`}
      onPress={onPress}
      style={[
        styles.day,
        isWide ? styles.wideDay : styles.narrowDay,
        isToday && { backgroundColor: colors.textPrimary },
        { borderColor: isSelected ? colors.primary : colors.surface },
      ]}
    >
      <View style={isWide ? styles.wideDate : styles.narrowDate}>
        <Text variant="secondary" {...textProps}>
          {isWide ? formatDate(date, 'ddd') : formatDate(date, 'dd')[0]}
        </Text>
        <Text variant="heading" {...textProps}>
          {formatDate(date, 'D')}
        </Text>
      </View>
      <View style={[styles.dot, tone && { backgroundColor: tones[tone].indicator }]} />
    </Touchable>
  );
}

/** Moves between weeks. Pressing a day selects it, and pressing it again selects none. */
export function WeekStrip({ weekStart, tasks, today, selectedDate, onChangeWeek, onSelectDate }) {
  const dates = WEEKDAY_NAMES.map((_name, index) => addDays(weekStart, index));
  const datesBySiteId = useSiteDates();
  const { width } = useWindowDimensions();
  const layout = getLayout(width);
  const edgeToEdgeStyle = [
    styles.edgeToEdgeCard,
    { paddingHorizontal: (width - MIN_ROW_WIDTH) / 2 },
  ];
  const doneCount = tasks.filter((task) => task.status === 'done').length;
  return (
    <Card style={[styles.card, layout === 'edgeToEdge' && edgeToEdgeStyle]}>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          onPress={() => onChangeWeek(addWeeks(weekStart, -1))}
        />
        <Stack flex gap="none" align="center">
          <Text variant="heading" aria-live="polite">
            {formatWeek(weekStart)}
          </Text>
          {tasks.length > 0 && (
            <Text variant="secondary">{`${doneCount} of ${tasks.length} done`}</Text>
          )}
        </Stack>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          onPress={() => onChangeWeek(addWeeks(weekStart, 1))}
        />
      </Row>
      <Row wrap={layout === 'twoRows'} gap="none" align="stretch" justify="center">
        {dates.map((date) => (
          <Day
            key={date}
            date={date}
            today={today}
            statuses={tasks
              .filter((task) => task.dueDate === date)
              .map((task) => getTaskStatus(task, datesBySiteId[task.siteId]))}
            isWide={layout === 'twoRows'}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date === selectedDate ? null : date)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.xs, paddingBottom: spacing.sm },
  edgeToEdgeCard: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  narrowDay: { flex: 1 },
  wideDay: { width: '25%' },
  narrowDate: { alignItems: 'center' },
  wideDate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  dot: { width: 6, height: 6, marginVertical: spacing.xxs, borderRadius: radii.pill },
});
