import { useState } from 'react';
import { Button, Screen, SegmentedControl, Text } from '../../components/common';
import { ColumnGuide } from '../../components/imports/ColumnGuide';
import { ImportReport } from '../../components/imports/ImportReport';
import { ImportStatus } from '../../components/imports/ImportStatus';
import { IMPORT_KINDS } from '../../config/imports';
import { useImport } from '../../hooks/useImport';
import { useIsOnline } from '../../hooks/useSync';

const ENTITY_OPTIONS = Object.entries(IMPORT_KINDS).map(([value, { label }]) => ({ value, label }));

/** The optional route parameter `entity` preselects what to import. */
export function ImportScreen({ route }) {
  const [entity, setEntity] = useState(route.params?.entity ?? 'site');
  const importState = useImport(entity);
  const isOnline = useIsOnline();
  if (importState.result) return <ImportReport entity={entity} importState={importState} />;

  const isSending = importState.progress !== null;

  function changeEntity(nextEntity) {
    importState.reset();
    setEntity(nextEntity);
  }

  return (
    <Screen
      title="Import a spreadsheet"
      footer={
        <>
          <ImportStatus importState={importState} activity="Checking every row" />
          <Button
            icon="document-attach-outline"
            title="Choose a file"
            isDisabled={!isOnline || isSending}
            onPress={importState.chooseFile}
          />
        </>
      }
    >
      <SegmentedControl
        isLabelHidden
        label="What to import"
        options={ENTITY_OPTIONS}
        value={entity}
        isDisabled={isSending}
        onChange={changeEntity}
      />
      <Text color="textSecondary">
        {IMPORT_KINDS[entity].summary} You see a preview before anything changes.
      </Text>
      <ColumnGuide entity={entity} />
    </Screen>
  );
}
