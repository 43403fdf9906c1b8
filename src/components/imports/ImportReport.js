import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { IMPORT_KINDS, ROW_OUTCOMES } from '../../config/imports';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsOnline } from '../../hooks/useSync';
import { formatCount } from '../../utils/formatCount';
import { Banner, Button, ButtonRow, Card, ChipRow, ListScreen, Stack, Text } from '../common';
import { ImportRow } from './ImportRow';
import { ImportStatus } from './ImportStatus';

function groupByOutcome({ rows, errors }) {
  const groups = { refused: errors, create: [], update: [], unchanged: [] };
  for (const row of rows) groups[row.action].push(row);
  return groups;
}

function describeTotal(changeCount, isDone) {
  if (changeCount === 0) return 'Nothing to import';
  return `${formatCount(changeCount, 'row')} ${isDone ? 'imported' : 'ready to import'}`;
}

function ReportNotices({ entity, groups, result: { report, isDone } }) {
  const inviteCount = entity === 'member' ? groups.create.length : 0;
  const ignoredParts = [
    report.ignoredColumns.length > 0 && `Columns not used: ${report.ignoredColumns.join(', ')}.`,
    report.ignoredSheets.length > 0 && `Sheets not used: ${report.ignoredSheets.join(', ')}.`,
  ].filter(Boolean);
  return (
    <>
      {report.errors.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(report.errors.length, 'row')} ${isDone ? 'skipped' : 'will be skipped'}`}
          message="Fix the file and import it again at any time. Nothing is added twice."
        />
      )}
      {inviteCount > 0 && (
        <Banner
          icon="mail"
          message={`${formatCount(inviteCount, 'person', 'people')} will get an invite by e-mail.`}
        />
      )}
      {ignoredParts.length > 0 && <Banner tone="neutral" message={ignoredParts.join(' ')} />}
    </>
  );
}

/** The preview of a file and, once confirmed, the result of its import. */
export function ImportReport({ entity, importState }) {
  const { result, progress, chooseFile, confirmImport, reset } = importState;
  const { file, report, isDone } = result;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const groups = useMemo(() => groupByOutcome(report), [report]);
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const canClosePreview = !isDone && progress === null;
  useHardwareBack(canClosePreview, reset);

  const outcomes = Object.keys(ROW_OUTCOMES).filter((name) => groups[name].length > 0);
  const outcome = outcomes.includes(chosenOutcome) ? chosenOutcome : outcomes[0];
  const outcomeOptions = outcomes.map((value) => ({
    value,
    label: `${ROW_OUTCOMES[value][isDone ? 'doneLabel' : 'label']} ${groups[value].length}`,
  }));
  const changeCount = groups.create.length + groups.update.length;
  const rowCount = report.rows.length + report.errors.length;

  const previewFooter = (
    <>
      <ImportStatus importState={importState} activity="Importing" />
      <ButtonRow>
        <Button
          variant="secondary"
          title="Another file"
          isDisabled={!isOnline || progress !== null}
          onPress={chooseFile}
        />
        {changeCount > 0 && (
          <Button
            title={`Import ${formatCount(changeCount, 'row')}`}
            isDisabled={!isOnline}
            onPress={confirmImport}
          />
        )}
      </ButtonRow>
    </>
  );
  const doneFooter = (
    <ButtonRow>
      <Button variant="secondary" title="Import more" onPress={reset} />
      <Button title="Done" onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <ListScreen
      title={`Import ${IMPORT_KINDS[entity].label.toLowerCase()}`}
      onBack={canClosePreview ? reset : undefined}
      header={
        <>
          <Card
            tone={isDone ? 'success' : undefined}
            title={isDone ? 'Finished' : 'Preview'}
            icon={isDone ? 'checkmark-circle' : 'eye'}
          >
            <Stack gap="xxs">
              <Text variant="title" role="heading">
                {describeTotal(changeCount, isDone)}
              </Text>
              <Text variant="secondary">
                {file.name} has {formatCount(rowCount, 'row')}
              </Text>
            </Stack>
          </Card>
          <ReportNotices entity={entity} groups={groups} result={result} />
          <ChipRow options={outcomeOptions} value={outcome} onChange={setChosenOutcome} />
        </>
      }
      items={groups[outcome]}
      getKey={({ row }) => String(row)}
      renderItem={(row) => <ImportRow row={row} />}
      footer={isDone ? doneFooter : previewFooter}
    />
  );
}
