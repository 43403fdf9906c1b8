import { useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import { OVERLONG_CODE_MESSAGE } from '../../config/equipment';
import { Banner, IconButton, Sheet, TextField, useField } from '../common';
import { LiveScanner } from './LiveScanner';

/** An item's tag, typed or scanned. */
export function TagField({ onChange, ...fieldProps }) {
  const [isScanning, setIsScanning] = useState(false);
  const [isCodeTooLong, setIsCodeTooLong] = useState(false);
  const { clearError } = useField(fieldProps);

  function openScanner() {
    setIsCodeTooLong(false);
    setIsScanning(true);
  }

  function acceptCode(code) {
    if (code.length > LIMITS.titleLength) {
      setIsCodeTooLong(true);
      return;
    }
    setIsScanning(false);
    clearError();
    onChange(code);
  }

  return (
    <>
      <TextField
        label="Tag"
        placeholder="Code on label"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={LIMITS.titleLength}
        onChange={onChange}
        right={<IconButton variant="tile" icon="scan" label="Scan tag" onPress={openScanner} />}
        {...fieldProps}
      />
      <Sheet isVisible={isScanning} title="Scan tag" onClose={() => setIsScanning(false)}>
        <LiveScanner onScan={acceptCode} />
        {isCodeTooLong && <Banner tone="warning" message={OVERLONG_CODE_MESSAGE} />}
      </Sheet>
    </>
  );
}
