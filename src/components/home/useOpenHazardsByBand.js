import { useMemo } from 'react';
import { getRiskBand, RISK_BANDS } from '../../../domain/risk';
import { useRecords } from '../../hooks/useRecords';

/** Returns the site's open hazards as `{low, medium, high, critical}`, the highest score first. */
export function useOpenHazardsByBand(siteId) {
  const hazards = useRecords('hazard');
  return useMemo(() => {
    const hazardsByBand = Object.fromEntries(RISK_BANDS.map((band) => [band, []]));
    hazards
      .filter((hazard) => hazard.siteId === siteId && hazard.status === 'open')
      .sort((left, right) => right.riskScore - left.riskScore)
      .forEach((hazard) => hazardsByBand[getRiskBand(hazard.riskScore)].push(hazard));
    return hazardsByBand;
  }, [hazards, siteId]);
}
