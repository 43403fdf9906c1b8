import { useState } from 'react';
import { Button, ButtonRow, EmptyState, Screen, Text } from '../../components/common';
import { JobSummary } from '../../components/prediction/JobSummary';
import { PredictionResult } from '../../components/prediction/PredictionResult';
import { PredictionUnavailable } from '../../components/prediction/PredictionUnavailable';
import { PredictorFields } from '../../components/prediction/PredictorFields';
import { useJobValues } from '../../components/prediction/useJobValues';
import { JOB_TYPE_STYLES } from '../../config/prediction';
import { useCallApi } from '../../hooks/useRequest';
import { useCurrentSite } from '../../hooks/useSites';
import { useIsOnline } from '../../hooks/useSync';
import { postPrediction } from '../../services/analysisApi';

const TITLE = 'Risk predictor';

const getJhaValues = ({ siteId, jobType }) =>
  jobType === 'general' ? { siteId } : { siteId, jobTitle: JOB_TYPE_STYLES[jobType].label };

function Predictor({ navigation, site }) {
  const callApi = useCallApi();
  const isOnline = useIsOnline();
  const { values, bindField } = useJobValues(site.id);
  // `{ job, prediction }` or `{ job, error }`; null while the form is shown.
  const [outcome, setOutcome] = useState(null);

  async function requestPrediction(job) {
    const nextOutcome = await callApi(postPrediction, job).then(
      (prediction) => ({ job, prediction }),
      (error) => ({ job, error }),
    );
    // The answer to a retry is dropped if the user has gone back to the form meanwhile.
    setOutcome((currentOutcome) => (currentOutcome === outcome ? nextOutcome : currentOutcome));
  }

  if (!outcome) {
    const title = isOnline ? 'Predict' : 'Needs connection';
    const predictButton = (
      <Button
        icon="sparkles"
        title={title}
        isDisabled={!isOnline}
        onPress={() => requestPrediction(values)}
      />
    );
    return (
      <Screen key="form" title={TITLE} footer={predictButton}>
        <Text color="textSecondary">
          Describe a job to see its chance of an injury, and what would lower it.
        </Text>
        <PredictorFields bindField={bindField} />
      </Screen>
    );
  }

  const { job, prediction, error } = outcome;
  const startJha = () => navigation.navigate('JhaStart', { initialValues: getJhaValues(job) });
  const footer = error ? (
    <ButtonRow>
      <Button variant="secondary" title="Start a JHA" onPress={startJha} />
      <Button icon="refresh" title="Try again" onPress={() => requestPrediction(job)} />
    </ButtonRow>
  ) : (
    <Button title="Start a JHA for this job" onPress={startJha} />
  );
  return (
    <Screen key="outcome" title={TITLE} footer={footer}>
      <JobSummary job={job} onEdit={() => setOutcome(null)} />
      {error ? (
        <PredictionUnavailable siteId={job.siteId} error={error} />
      ) : (
        <PredictionResult prediction={prediction} crewSize={job.crewSize} />
      )}
    </Screen>
  );
}

export function PredictorScreen({ navigation }) {
  const site = useCurrentSite();
  if (site) return <Predictor navigation={navigation} site={site} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="location-outline"
        title="A prediction needs a site"
        message="Ask an admin to give you access to one."
      />
    </Screen>
  );
}
