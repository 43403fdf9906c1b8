import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { Card, Grid, ProgressBar, RowContent, Stack, Text } from '../common';
import { PersonAvatar } from '../members/PersonAvatar';

/** Uses a no-break space, so that a line never ends between a number and its noun. */
const formatFigure = (count, noun) => formatCount(count, noun).replace(' ', '\u00a0');

function OnTimeFigure({ label, onTimeCount, dueCount }) {
  return (
    <Stack accessible gap="xs">
      <Text variant="secondary">{label}</Text>
      <Text variant="strong">{dueCount > 0 ? `${onTimeCount} of ${dueCount}` : 'None due'}</Text>
      <ProgressBar value={onTimeCount / Math.max(1, dueCount)} />
    </Stack>
  );
}

export function MemberFiguresCard({ figures }) {
  return (
    <Card>
      <RowContent
        left={<PersonAvatar name={figures.displayName} />}
        title={figures.displayName}
        subtitle={joinDetails(
          formatFigure(figures.jhaCount, 'JHA'),
          formatFigure(figures.inspectionCount, 'inspection'),
          formatFigure(figures.observationCount, 'observation'),
        )}
      />
      <Grid minItemWidth={110} gap="lg">
        <OnTimeFigure label="Tasks on time" {...figures.tasks} />
        <OnTimeFigure label="Actions on time" {...figures.actions} />
      </Grid>
    </Card>
  );
}
