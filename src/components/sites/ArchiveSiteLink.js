import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isLastActiveSite } from '../../../domain/entities/site';
import { canAccessSite } from '../../../domain/permissions';
import { useRecords } from '../../hooks/useRecords';
import { useSites } from '../../hooks/useSites';
import { updateRecord } from '../../store/slices/recordsSlice';
import { formatCount } from '../../utils/formatCount';
import { Banner, ConfirmDialog, showErrorToast, showToast, TextLink } from '../common';

/** Archives or restores `site`. The last active site has no link. */
export function ArchiveSiteLink({ site }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sites = useSites();
  const members = useRecords('member');
  const [isConfirming, setIsConfirming] = useState(false);

  const setArchived = (archived) =>
    dispatch(updateRecord('site', site.id, { archived })).then(() => {
      navigation.goBack();
      showToast({ title: archived ? 'Site archived' : 'Site restored' });
    }, showErrorToast);

  if (site.archived) {
    return <TextLink align="center" title="Restore site" onPress={() => setArchived(false)} />;
  }
  if (isLastActiveSite(site, sites)) return null;

  const hasOnlyThisSite = (member) =>
    member.active &&
    sites.every((other) => canAccessSite(member, other.id) === (other.id === site.id));
  const affectedCount = members.filter(hasOnlyThisSite).length;

  return (
    <>
      <TextLink
        align="center"
        tone="danger"
        title="Archive site"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={`Archive ${site.name}?`}
        message="It is no longer offered for new work. Its records stay, and you can restore it."
        confirmTitle="Archive"
        onConfirm={() => setArchived(true)}
        onCancel={() => setIsConfirming(false)}
      >
        {affectedCount > 0 && (
          <Banner
            tone="warning"
            message={`${formatCount(affectedCount, 'member works', 'members work')} only here and will need another site.`}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
