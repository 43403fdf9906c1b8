import { useState } from 'react';
import { PERIOD_OPTIONS } from '../../config/insights';
import { Chip, ChipRow, OptionSheet } from '../common';

/** `siteFilter` comes from useSiteFilter, and is undefined for a member with one site. */
export function InsightFilters({ period, onPeriodChange, siteFilter }) {
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  return (
    <>
      <ChipRow wrap options={PERIOD_OPTIONS} value={period} onChange={onPeriodChange}>
        {siteFilter && (
          <Chip
            label={siteFilter.options.find(({ value }) => value === siteFilter.value)?.label}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosingSite(true)}
          />
        )}
      </ChipRow>
      {isChoosingSite && (
        <OptionSheet title="Site" {...siteFilter} onClose={() => setIsChoosingSite(false)} />
      )}
    </>
  );
}
