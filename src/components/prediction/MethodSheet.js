import { FORECAST_DAYS } from '../../../domain/prediction';
import { formatProbability } from '../../utils/formatProbability';
import { Sheet, Stack, Text } from '../common';

const createSections = ({ baseRate, typicalProbability }) => ({
  'The starting point': `In the US, this kind of work has ${baseRate} recordable injuries a year for every 100 full-time workers (Bureau of Labor Statistics, 2024). For a typical crew of this size, that is a ${formatProbability(typicalProbability)} chance in ${FORECAST_DAYS} days.`,
  'This site’s record':
    'Injuries in the last three years raise the figure, and recent ones count most. A quiet month lowers it only if an admin entered that month’s hours.',
  Conditions:
    'The effects of shift, new workers, heat, cold and rain come from published studies. Those of wind and the site’s risk score are our own assumptions.',
  'The range and the band':
    'Eight in ten sites with this record would fall inside the range. The band compares this crew with a typical one: Low is under 0.8 times, Medium up to 1.5, High up to 3, and Critical is above that.',
  'Its limits':
    'The method was tested on US mining records only. It does not know this job’s own hazards, so a low figure never replaces a JHA.',
});

export function MethodSheet({ comparison, onClose }) {
  return (
    <Sheet title="How this is calculated" onClose={onClose}>
      <Stack gap="lg">
        {Object.entries(createSections(comparison)).map(([title, text]) => (
          <Stack key={title} gap="xxs">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{text}</Text>
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
