import { getCaseType, getRequiredCaseType } from '../../../domain/osha/classification';
import { CASE_TYPE_STYLES, FINDING_STYLES } from '../../config/osha';
import { createOptions } from '../../utils/createOptions';
import { SelectField } from '../common';

const FINDING_OPTIONS = createOptions(FINDING_STYLES);
const TYPE_OPTIONS = createOptions(CASE_TYPE_STYLES);

/** A case's diagnoses, and its type, which some diagnoses decide. */
export function FindingFields({ draft: { values, setValues, bindField } }) {
  const requiredType = getRequiredCaseType(values.findings);

  // 1904.9(b)(1): a removal after a chemical exposure, the usual cause, is logged as a poisoning.
  function setFindings(findings) {
    const isNewRemoval =
      findings.includes('medical_removal') && !values.findings.includes('medical_removal');
    const isTypeSuggested = isNewRemoval && values.caseType === 'injury';
    setValues({ findings, caseType: isTypeSuggested ? 'poisoning' : values.caseType });
  }

  return (
    <>
      <SelectField
        isMultiple
        label="Diagnoses and events"
        placeholder="None"
        hint="Such as fainting, a cracked bone or a needlestick."
        options={FINDING_OPTIONS}
        {...bindField('findings')}
        onChange={setFindings}
      />
      <SelectField
        label="Type"
        hint={requiredType && 'OSHA sets the type for this diagnosis.'}
        options={TYPE_OPTIONS}
        isDisabled={requiredType !== null}
        {...bindField('caseType')}
        value={getCaseType(values)}
      />
    </>
  );
}
