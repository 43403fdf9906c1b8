import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { RowContent } from './RowContent';

/** The empty state of one section of a screen. `action` holds `Button` props. */
export function PromptCard({ icon, tone = 'info', title, message, action }) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <RowContent
        left={!isLargeText && <IconTile icon={icon} tone={tone} size={42} />}
        title={title}
        subtitle={message}
      />
      {action && <Button isCompact variant="secondary" icon="add" {...action} />}
    </Card>
  );
}
