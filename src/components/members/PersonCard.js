import { useWindowDimensions } from 'react-native';
import { Avatar, Card, Row, Stack, Text } from '../common';
import { SyncStateBadge } from '../sync/SyncStateBadge';

// With larger text, the address needs the width that the avatar takes.
const MAX_FONT_SCALE_WITH_AVATAR = 1.5;

/** The top of the screen of a member or an invite. `children` go below the subtitle. */
export function PersonCard({ person, subtitle, children }) {
  const name = person.displayName || person.email;
  const isAvatarShown = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_AVATAR;
  return (
    <Card>
      <Row gap="md">
        {isAvatarShown && <Avatar name={name} size={56} isFilled />}
        <Stack flex gap="xs">
          <Text variant="subtitle">{name}</Text>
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
