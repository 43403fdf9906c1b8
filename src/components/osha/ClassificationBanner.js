import { CLASSIFICATION_STYLES } from '../../config/osha';
import { Banner } from '../common';

export function ClassificationBanner({ classification }) {
  const { label, tone, explanation } = CLASSIFICATION_STYLES[classification];
  return <Banner tone={tone} icon="reader" title={label} message={explanation} />;
}
