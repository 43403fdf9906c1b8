import { useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import { IconButton, Sheet, TextField, useField } from '../common';
import { LiveScanner } from './LiveScanner';

/** An item's tag, typed or scanned. */
export function TagField({ onChange, ...fieldProps }) {
  const [isScanning, setIsScanning] = useState(false);
  const { clearError } = useField(fieldProps);

  function acceptCode(code) {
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
        right={
          <IconButton
            variant="tile"
            icon="scan"
            label="Scan tag"
            onPress={() => setIsScanning(true)}
          />
        }
        {...fieldProps}
      />
      <Sheet isVisible={isScanning} title="Scan tag" onClose={() => setIsScanning(false)}>
        <LiveScanner onScan={acceptCode} />
      </Sheet>
    </>
  );
}
