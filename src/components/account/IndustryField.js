import { INDUSTRY_OPTIONS } from '../../config/industries';
import { PickerField } from '../common';

export function IndustryField(fieldProps) {
  return (
    <PickerField
      label="Industry"
      placeholder="Choose an industry"
      hint="Predictions start from its injury rate."
      options={INDUSTRY_OPTIONS}
      {...fieldProps}
    />
  );
}
