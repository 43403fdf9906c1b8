import { sql } from 'drizzle-orm';
import { getAccessibleSiteIds } from '../../../../domain/permissions.js';
import { prepareStatement } from '../../db/database.js';
import { changeFeed } from '../../db/schema/sync.js';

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

/** Keeps the existing records that are not closed, through `change_feed_open_index`. */
export const isOpenRecord = sql`not ${changeFeed.isClosed} and ${changeFeed.record} is not null`;

/**
 * Selects the lowest version among the closed records that changed since `retentionStart`. The rows
 * are materialized because a plain min() is planned as a scan from the organization's first version.
 */
export const selectFirstRecentVersion = prepareStatement(
  'select_first_recent_version',
  sql`with recent as materialized (
        select version from ${changeFeed}
        where org_id = ${placeholder('orgId')} and is_closed and updated_at >= ${placeholder('retentionStart')})
      select min(version)::float8 as version from recent`,
);

const selectPageRange = (condition) => sql`(
  select entity, record_id as id, version, record from ${changeFeed}
  where org_id = ${placeholder('orgId')} and ${condition}
    and version > ${placeholder('afterVersion')} and version <= ${placeholder('lastVersion')}
    and ${createAudienceCondition({
      memberId: placeholder('memberId'),
      role: placeholder('role'),
      siteIds: placeholder('siteIds'),
    })}
  order by version
  limit ${placeholder('pageSize')})`;

/**
 * Selects the changes in (`afterVersion`, `lastVersion`] that a member may see. Up to
 * `fullPullVersion`, deletions and closed records from before `retentionStart` are left out. Every
 * closed record below `firstRecentVersion` is from before it, so only open ones are read there.
 */
export const selectFeedPage = prepareStatement(
  'select_feed_page',
  sql`${selectPageRange(sql`version < ${placeholder('firstRecentVersion')} and ${isOpenRecord}`)}
      union all
      ${selectPageRange(sql`version >= ${placeholder('firstRecentVersion')}
        and (version > ${placeholder('fullPullVersion')}
          or (record is not null and (not is_closed or updated_at >= ${placeholder('retentionStart')})))`)}
      order by version
      limit ${placeholder('pageSize')}`,
);
