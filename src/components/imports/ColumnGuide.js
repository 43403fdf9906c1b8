import { getTemplateColumns } from '../../../domain/importColumns';
import { LIMITS } from '../../../domain/limits';
import { IMPORT_KINDS, MAX_IMPORT_MEGABYTES } from '../../config/imports';
import { useServices } from '../../hooks/useServices';
import { formatNumber } from '../../utils/formatNumber';
import {
  Badge,
  ListGroup,
  ListRow,
  SectionHeader,
  showErrorToast,
  Text,
  TextLink,
} from '../common';

// With this mark, Excel saves the file as UTF-8 again.
const BYTE_ORDER_MARK = '\ufeff';

export function ColumnGuide({ entity }) {
  const { shareFile } = useServices();
  const { label, columnHints } = IMPORT_KINDS[entity];
  const columns = getTemplateColumns(entity);

  const shareTemplate = () =>
    shareFile({
      name: `midrail-${label.toLowerCase()}-template.csv`,
      content: `${BYTE_ORDER_MARK}${columns.map(({ header }) => header).join(',')}\r\n`,
      mimeType: 'text/csv',
    }).catch(showErrorToast);

  return (
    <>
      <SectionHeader
        title="Columns"
        right={<TextLink icon="share-outline" title="Share template" onPress={shareTemplate} />}
      />
      <ListGroup>
        {columns.map(({ field, header, isRequired }) => (
          <ListRow
            key={field}
            title={header}
            titleVariant="strong"
            subtitle={columnHints[field]}
            trailing={isRequired && <Badge label="Required" tone="info" />}
          />
        ))}
      </ListGroup>
      <Text variant="secondary">
        CSV or Excel (.xlsx), up to {formatNumber(LIMITS.importRows)} rows and{' '}
        {MAX_IMPORT_MEGABYTES} MB. Columns can be in any order. A blank cell keeps what is already
        stored.
      </Text>
    </>
  );
}
