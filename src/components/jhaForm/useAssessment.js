import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  buildAssessmentRequest,
  createAssessment,
  EMPTY_ASSESSMENT,
} from '../../../domain/jhaSuggestions';
import { useCallApi } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { postAssessment } from '../../services/assessmentApi';
import { saveCachedValue, selectCachedValue } from '../../store/slices/cacheSlice';

// Explanations and citations are not part of a JHA, so the phone keeps those of the latest one.
const CACHE_KEY = 'jhaAssessment';

/**
 * Returns the draft's latest assessment and `runAssessment()`, which resolves with a new one after
 * applying it, or with null if the form closed or a later request replaced it.
 */
export function useAssessment(jhaId, stepActions) {
  const dispatch = useDispatch();
  const callApi = useCallApi();
  const { clock } = useServices();
  const cachedValue = useSelector((state) => selectCachedValue(state, CACHE_KEY)?.value);
  const [isAssessing, setIsAssessing] = useState(false);
  const activeRequestRef = useRef(null);

  useEffect(
    () => () => {
      activeRequestRef.current = null;
    },
    [],
  );

  const runAssessment = useCallback(async () => {
    const request = buildAssessmentRequest(stepActions.getValues());
    const isActive = () => activeRequestRef.current === request;
    activeRequestRef.current = request;
    setIsAssessing(true);
    try {
      const assessment = createAssessment(request, await callApi(postAssessment, request));
      if (!isActive()) return null;
      dispatch(saveCachedValue(CACHE_KEY, { jhaId, assessment }));
      stepActions.applyAssessment(assessment, clock.now().toISOString());
      return assessment;
    } catch (error) {
      if (isActive()) throw error;
      return null;
    } finally {
      if (isActive()) setIsAssessing(false);
    }
  }, [callApi, clock, dispatch, jhaId, stepActions]);

  const assessment = cachedValue?.jhaId === jhaId ? cachedValue.assessment : EMPTY_ASSESSMENT;
  return { assessment, isAssessing, runAssessment };
}
