import { StyleSheet, View } from 'react-native';
import { computeRiskScore, getRiskBand } from '../../../domain/risk';
import { RATING_VALUES } from '../../config/risk';
import { useTheme } from '../../theme';
import { Row, Stack } from '../common';

const LIKELIHOODS_FROM_TOP = [...RATING_VALUES].reverse();

function MatrixCell({ rating, isSelected }) {
  const { colors, tones } = useTheme();
  const { indicator } = tones[getRiskBand(computeRiskScore(rating))];
  return (
    <View
      style={[
        styles.cell,
        isSelected ? styles.selected : styles.unselected,
        { backgroundColor: indicator, borderColor: colors.textPrimary },
      ]}
    />
  );
}

/** The 5 by 5 matrix: likelihood rises upward and severity to the right. */
export function RiskMatrix({ likelihood, severity }) {
  return (
    <Stack
      accessible
      role="img"
      aria-label={`Risk matrix: likelihood ${likelihood} of 5, severity ${severity} of 5`}
      gap={3}
    >
      {LIKELIHOODS_FROM_TOP.map((rowLikelihood) => (
        <Row key={rowLikelihood} gap={3}>
          {RATING_VALUES.map((columnSeverity) => (
            <MatrixCell
              key={columnSeverity}
              rating={{ likelihood: rowLikelihood, severity: columnSeverity }}
              isSelected={rowLikelihood === likelihood && columnSeverity === severity}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { width: 22, height: 22, borderRadius: 6 },
  selected: { borderWidth: 2, transform: [{ scale: 1.12 }] },
  unselected: { opacity: 0.3 },
});
