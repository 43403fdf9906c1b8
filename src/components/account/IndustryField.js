import { INDUSTRY_OPTIONS } from '../../config/industries';
import { PickerField } from '../common';

export function IndustryField(fieldProps) {
  return (
    <PickerField
      label="Industry"
      placeholder="Choose an industry"
      options={INDUSTRY_OPTIONS}
      {...fieldProps}
    />
  );
}
