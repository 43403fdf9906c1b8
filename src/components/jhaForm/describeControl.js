import { CONTROL_LEVEL_LABELS } from '../../config/jhas';
import { joinDetails } from '../../utils/joinDetails';

const NO_BREAK_SPACE = '\u00a0';

/** "Elimination · 29 CFR 1926.416", for a control that the assessment suggested. */
export const describeControl = ({ level, citation }) =>
  joinDetails(CONTROL_LEVEL_LABELS[level], citation?.replaceAll(' ', NO_BREAK_SPACE));
