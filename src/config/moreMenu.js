/** Listed on Home too. */
export const ANALYSIS_ITEMS = [
  {
    title: 'Risk predictor',
    subtitle: 'A job’s chance of an injury',
    icon: 'sparkles',
    route: 'Predictor',
  },
  {
    title: 'Insights',
    subtitle: 'Trends and repeat hazards',
    icon: 'stats-chart',
    route: 'Insights',
  },
];

/**
 * The sections of the More tab. An item is `{ title, subtitle?, icon, route, permission? }`, where
 * `permission` is a key of the table in domain/permissions.js. An organization of one sees
 * `soloTitle`, if given, in place of `title`. An empty section is not shown.
 */
export const MORE_SECTIONS = [
  {
    title: 'Analysis',
    items: ANALYSIS_ITEMS,
  },

  {
    title: 'Records',
    items: [
      {
        title: 'Export records',
        subtitle: 'Your history as a CSV file',
        icon: 'download',
        route: 'Export',
      },
      {
        title: 'QR labels',
        subtitle: 'Print tags for equipment',
        icon: 'qr-code',
        route: 'EquipmentLabels',
      },
      {
        title: 'OSHA log',
        subtitle: 'Cases, hours and forms',
        icon: 'reader',
        route: 'OshaLog',
        permission: 'manageInjuryCases',
      },
      {
        title: 'Audit log',
        icon: 'time',
        route: 'AuditLog',
        permission: 'viewAuditLog',
      },
    ],
  },

  {
    title: 'Organization',
    items: [
      {
        title: 'Members and invites',
        soloTitle: 'Invite a colleague',
        icon: 'people',
        route: 'MemberList',
        permission: 'manageMembers',
      },
      { title: 'Sites', icon: 'location', route: 'SiteList' },
      {
        title: 'Inspection checklists',
        icon: 'list',
        route: 'ChecklistTemplateList',
        permission: 'manageEquipment',
      },
      {
        title: 'Import a spreadsheet',
        subtitle: 'Sites, people or equipment',
        icon: 'document-attach',
        route: 'Import',
        permission: 'importRecords',
      },
      {
        title: 'Organization settings',
        icon: 'business',
        route: 'Organization',
        permission: 'manageOrganization',
      },
    ],
  },
];
