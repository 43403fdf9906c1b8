import { Banner } from '../common';

/** Explains the missing controls of a record that came from the server. Otherwise it is nothing. */
export function OlderRecordBanner({ record }) {
  if (!record.isOlder) return null;
  return (
    <Banner
      tone="neutral"
      icon="time-outline"
      message="This is an older record. It can’t be changed."
    />
  );
}
