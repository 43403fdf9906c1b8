import { useState } from 'react';
import { useControlActions } from '../../hooks/useControlActions';
import { useMember } from '../../hooks/useMember';
import { Card, Stack, Text, TextLink } from '../common';
import { ControlActionRow } from './ControlActionRow';
import { EditControlActionSheet, NewControlActionSheet } from './ControlActionSheets';

/** The actions of `parent`, a hazard or an incident. An assignee can always tick their own. */
export function ControlActions({ title = 'Control actions', parentField, parent, canManage }) {
  const member = useMember();
  const actions = useControlActions(parentField, parent.id);
  const [isAdding, setIsAdding] = useState(false);
  const [editedAction, setEditedAction] = useState(null);
  return (
    <Card title={title}>
      {actions.length === 0 ? (
        <Text color="textSecondary">No actions yet.</Text>
      ) : (
        <Stack gap="none">
          {actions.map((action) => (
            <ControlActionRow
              key={action.id}
              action={action}
              siteId={parent.siteId}
              canComplete={!action.isOlder && (canManage || action.assigneeId === member.id)}
              onEdit={canManage ? () => setEditedAction(action) : undefined}
            />
          ))}
        </Stack>
      )}
      {canManage && <TextLink icon="add" title="Add action" onPress={() => setIsAdding(true)} />}
      {isAdding && (
        <NewControlActionSheet
          parentField={parentField}
          parent={parent}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedAction && (
        <EditControlActionSheet
          action={editedAction}
          siteId={parent.siteId}
          onClose={() => setEditedAction(null)}
        />
      )}
    </Card>
  );
}
