import { InsightsScreen } from '../../screens/analysis/InsightsScreen';
import { PredictorScreen } from '../../screens/analysis/PredictorScreen';

export const analysisRoutes = {
  Predictor: PredictorScreen,
  Insights: InsightsScreen,
};
