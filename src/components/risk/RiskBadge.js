import { getRiskBand } from '../../../domain/risk';
import { RISK_BAND_STYLES } from '../../config/risk';
import { Badge } from '../common';

/** A hazard's risk score, 1 to 25, with its band: "15 High". */
export function RiskBadge({ score }) {
  const { label, ...style } = RISK_BAND_STYLES[getRiskBand(score)];
  return <Badge label={`${score} ${label}`} {...style} />;
}
