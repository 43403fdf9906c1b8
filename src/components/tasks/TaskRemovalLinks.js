import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isUpcomingWeek } from '../../../domain/tasks';
import { useForm } from '../../hooks/useForm';
import { useRecord } from '../../hooks/useRecords';
import { deleteTask, stopRepeatingAfter } from '../../store/taskThunks';
import { formatDate } from '../../utils/siteTime';
import { ConfirmDialog, showToast, TextLink } from '../common';
import { useRepeatsAfter } from './useRepeatsAfter';

function RemovalLink({ title, icon, question, message, confirmTitle, resultTitle, onConfirm }) {
  const navigation = useNavigation();
  const form = useForm();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmRemoval() {
    if (!(await form.submit(onConfirm))) return;
    setIsConfirming(false);
    navigation.popToTop();
    showToast({ title: resultTitle });
  }

  return (
    <>
      <TextLink
        align="center"
        tone="danger"
        icon={icon}
        title={title}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={question}
        message={message}
        confirmTitle={confirmTitle}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** A supervisor's ways to end a recurrence and to remove one pending task. */
export function TaskRemovalLinks({ task }) {
  const dispatch = useDispatch();
  const recurrence = useRecord('taskRecurrence', task.recurrenceId);
  const isRepeating = useRepeatsAfter(task);
  // The recurrence would produce an upcoming week's task again.
  const isUpcoming = recurrence !== null && isUpcomingWeek(recurrence, task.weekStart);

  return (
    <>
      {isRepeating && (
        <RemovalLink
          title="Stop repeating"
          icon="stop-circle-outline"
          question="Stop repeating this task?"
          message={`The task for ${formatDate(task.dueDate, 'dddd, MMM D')} stays. No new weeks are added after it.`}
          confirmTitle="Stop"
          resultTitle="The task no longer repeats"
          onConfirm={() => dispatch(stopRepeatingAfter(task))}
        />
      )}
      {task.status === 'pending' && !isUpcoming && (
        <RemovalLink
          title={isRepeating ? 'Remove this week’s task' : 'Remove task'}
          icon="trash-outline"
          question="Remove this task?"
          message={isRepeating ? 'It still repeats in later weeks.' : 'It is removed for everyone.'}
          confirmTitle="Remove"
          resultTitle="Task removed"
          onConfirm={() => dispatch(deleteTask(task.id))}
        />
      )}
    </>
  );
}
