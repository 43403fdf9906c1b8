import { getAccessibleSiteIds } from '../../../domain/permissions';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../config/roles';
import { useRecordsById } from '../../hooks/useRecords';
import { ListGroup, ListRow, SectionHeader } from '../common';

/** A member's role and sites, where they cannot be changed. */
export function AccessSummary({ member }) {
  const sitesById = useRecordsById('site');
  const siteNames = getAccessibleSiteIds(member)?.map((id) => sitesById[id]?.name);
  return (
    <>
      <SectionHeader title="Role and sites" />
      <ListGroup>
        <ListRow
          icon="person"
          title={ROLE_LABELS[member.role]}
          subtitle={ROLE_DESCRIPTIONS[member.role]}
        />
        <ListRow icon="location" title={siteNames?.join(', ') ?? 'All sites'} />
      </ListGroup>
    </>
  );
}
