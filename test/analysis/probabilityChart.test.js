import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { buildChartDays } from '../../src/components/home/buildChartDays';
import { formatProbability } from '../../src/utils/formatProbability';
import { renderApp } from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };

test('describes the probability beside the industry average', async () => {
  await renderApp();

  const name = /^Incident probability: 9%, industry average 6%/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('draws one point for a site with one day of history', async () => {
  await renderApp();

  const layout = { width: 340, height: 164 };
  fireEvent(screen.getByTestId('probability-chart', HIDDEN), 'layout', { nativeEvent: { layout } });

  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
});

test('explains the short line of a new site', async () => {
  await renderApp();

  expect(screen.getByText(/The line grows each day/)).toBeOnTheScreen();
});

test('labels a forecast from an earlier day with its time', async () => {
  const app = await renderApp();
  await app.goOffline();

  await app.advanceTime(24 * 60 * 60 * 1000);

  expect(screen.getByText('Last calculated: Yesterday, 9:00 AM')).toBeOnTheScreen();
});

test('spans 12 weeks and invents no probability before the first snapshot', () => {
  const days = buildChartDays([
    { date: '2027-01-13', probability: 0.09, typicalProbability: 0.06 },
  ]);

  expect(days).toHaveLength(84);
  expect(days[0]).toEqual({ date: '2026-10-22', probability: null, typicalProbability: 0.06 });
});

test.each([
  [0.0001, '<0.1%'],
  [0.004, '0.4%'],
  [0.094, '9%'],
  [0.999, '>99%'],
])('formats %f as %s', (probability, expected) => {
  expect(formatProbability(probability)).toBe(expected);
});
