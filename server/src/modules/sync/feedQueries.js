import { getTableColumns, sql } from 'drizzle-orm';
import { getAccessibleSiteIds } from '../../../../domain/permissions.js';
import { prepareStatement } from '../../db/database.js';
import { changeFeed } from '../../db/schema/sync.js';
import { prepareBulkUpsert } from './bulkStatements.js';

const { placeholder } = sql;

// The SQL form of `isInAudience` in domain/audience.js. The role type sorts in ascending rights.
const createAudienceCondition = ({ memberId, role, siteIds }) => sql`(
  ${memberId} = any(${changeFeed.memberIds})
  or (${changeFeed.minimumRole} <= ${role} and (
    ${changeFeed.siteId} is null or ${siteIds}::uuid[] is null or ${changeFeed.siteId} = any(${siteIds})
  ))
)`;

/** Returns a condition on `changeFeed` that keeps the existing records `member` may see. */
export function createVisibilityCondition(member) {
  const siteIds = sql.param(getAccessibleSiteIds(member));
  return sql`${changeFeed.orgId} = ${member.orgId} and ${changeFeed.record} is not null
    and ${createAudienceCondition({ memberId: member.id, role: member.role, siteIds })}`;
}

export const upsertFeedRows = prepareBulkUpsert(
  changeFeed,
  Object.keys(getTableColumns(changeFeed)),
  ['orgId', 'recordId', 'entity'],
);

export const selectFeedRows = prepareStatement(
  'select_feed_rows',
  sql`select entity, record_id as id, version::float8, record, parent_id as "parentId",
        site_id as "siteId", minimum_role as "minimumRole", member_ids as "memberIds",
        is_closed as "isClosed"
      from ${changeFeed}
      where org_id = ${placeholder('orgId')} and record_id = any(${placeholder('ids')})`,
);

export const selectChildren = prepareStatement(
  'select_children',
  sql`select entity, record_id as id from ${changeFeed}
      where org_id = ${placeholder('orgId')} and parent_id = any(${placeholder('parentIds')})
        and record is not null`,
);

/**
 * Selects the changes in (`afterVersion`, `lastVersion`] that a member may see. Up to
 * `fullPullVersion`, deletions and closed records from before `retentionStart` are left out.
 */
export const selectFeedPage = prepareStatement(
  'select_feed_page',
  sql`select entity, record_id as id, version, record from ${changeFeed}
      where org_id = ${placeholder('orgId')}
        and version > ${placeholder('afterVersion')} and version <= ${placeholder('lastVersion')}
        and (version > ${placeholder('fullPullVersion')}
          or (record is not null and (not is_closed or updated_at >= ${placeholder('retentionStart')})))
        and ${createAudienceCondition({
          memberId: placeholder('memberId'),
          role: placeholder('role'),
          siteIds: placeholder('siteIds'),
        })}
      order by version
      limit ${placeholder('pageSize')}`,
);
