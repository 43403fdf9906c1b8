import { OrganizationScreen } from '../../screens/account/OrganizationScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { InviteDetailScreen } from '../../screens/members/InviteDetailScreen';
import { InviteFormScreen } from '../../screens/members/InviteFormScreen';
import { MemberDeactivationScreen } from '../../screens/members/MemberDeactivationScreen';
import { MemberDetailScreen } from '../../screens/members/MemberDetailScreen';
import { MemberListScreen } from '../../screens/members/MemberListScreen';
import { SiteFormScreen } from '../../screens/sites/SiteFormScreen';
import { SiteListScreen } from '../../screens/sites/SiteListScreen';
import { requirePermission } from '../requirePermission';

export const accountRoutes = {
  Profile: ProfileScreen,
  Organization: requirePermission('manageOrganization', 'Organization', OrganizationScreen),
  MemberList: requirePermission('manageMembers', 'Members', MemberListScreen),
  MemberDetail: requirePermission('manageMembers', 'Member', MemberDetailScreen),
  MemberDeactivation: requirePermission('manageMembers', 'Member', MemberDeactivationScreen),
  InviteForm: requirePermission('manageMembers', 'Invite', InviteFormScreen),
  InviteDetail: requirePermission('manageMembers', 'Invite', InviteDetailScreen),
  SiteList: SiteListScreen,
  SiteForm: requirePermission('manageSites', 'Site', SiteFormScreen),
};
