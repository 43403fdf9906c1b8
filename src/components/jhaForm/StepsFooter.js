import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsOnline } from '../../hooks/useSync';
import { Button, ButtonRow, InlineIcon, Row, Text } from '../common';
import { AssessmentButton } from './AssessmentButton';

export function StepsFooter({ onNext, ...assessmentProps }) {
  const isOnline = useIsOnline();
  // On a small phone, two rows of buttons above the keyboard would leave no room for the field.
  const showsAssessment = useKeyboardState(({ isVisible }) => !isVisible);
  return (
    <>
      {showsAssessment && !isOnline && (
        <Row gap={6}>
          <InlineIcon name="cloud-offline-outline" size={16} />
          <Text variant="secondary">Needs connection</Text>
        </Row>
      )}
      <ButtonRow>
        {showsAssessment && <AssessmentButton {...assessmentProps} />}
        <Button title="Next: crew" onPress={onNext} />
      </ButtonRow>
    </>
  );
}
