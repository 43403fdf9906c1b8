import { Card, Row, Stack, Text } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { PersonAvatar } from './PersonAvatar';

/** The top of the screen of a member or an invite. `children` go below the subtitle. */
export function PersonCard({ person, subtitle, children }) {
  const name = person.displayName || person.email;
  return (
    <Card>
      <Row gap="md">
        <PersonAvatar name={name} size={56} isFilled />
        <Stack flex gap="xs">
          <Text variant={person.displayName ? 'subtitle' : 'strong'}>{name}</Text>
          {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
          {Boolean(children || person.syncState) && (
            <Row wrap gap="xs">
              {children}
              <SyncStateBadge record={person} />
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
