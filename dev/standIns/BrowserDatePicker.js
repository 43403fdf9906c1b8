import moment from 'moment';
import { useState } from 'react';
import { Button, Sheet } from '../../src/components/common';
import { useTheme } from '../../src/theme';

const INPUTS = {
  date: { type: 'date', format: moment.HTML5_FMT.DATE },
  datetime: { type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL },
};

export function BrowserDatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { isDark } = useTheme();
  const { type, format } = INPUTS[mode];
  const formatDate = (date) => date && moment(date).format(format);
  const [text, setText] = useState(formatDate(value));
  return (
    <Sheet
      title="Choose a date"
      onClose={onCancel}
      footer={
        <Button title="Done" isDisabled={!text} onPress={() => onConfirm(moment(text).toDate())} />
      }
    >
      <input
        aria-label="Chosen date"
        type={type}
        value={text}
        min={formatDate(minimumDate)}
        max={formatDate(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 14, fontSize: 16, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </Sheet>
  );
}
