import { StatusButtons } from '../records/StatusButtons';

const REOPEN = { status: 'open', title: 'Reopen', variant: 'secondary' };

const TRANSITIONS = {
  open: [{ status: 'controlled', title: 'Mark as controlled' }],
  controlled: [REOPEN, { status: 'closed', title: 'Close hazard' }],
  closed: [REOPEN],
};

export function HazardStatusButtons({ hazard }) {
  return (
    <StatusButtons
      entity="hazard"
      record={hazard}
      transitions={TRANSITIONS}
      actionNoun="control action"
    />
  );
}
