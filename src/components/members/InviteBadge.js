import { isInviteExpired } from '../../../domain/entities/invite';
import { useServices } from '../../hooks/useServices';
import { Badge } from '../common';

export function InviteBadge({ invite }) {
  const { clock } = useServices();
  return isInviteExpired(invite, clock.now().toISOString()) ? (
    <Badge tone="warning" icon="time" label="Expired" />
  ) : (
    <Badge tone="info" icon="mail" label="Invited" />
  );
}
