/**
 * What the providers receive for an incident at North Yard. The server's tests assert that it sends
 * exactly this, and the app's tests tap exactly this.
 */
export function buildIncidentPushMessages({ notificationId, recipientId, incidentId }) {
  const title = 'Incident reported';
  const text = 'A new report at North Yard needs your review.';
  const data = { notificationId, recipientId, targetEntity: 'incident', targetId: incidentId };
  return {
    fcmData: {
      title,
      message: text,
      body: JSON.stringify(data),
      channelId: 'safety-alerts',
      tag: notificationId,
    },
    apnsPayload: { aps: { alert: { title, body: text }, sound: 'default' }, body: data },
  };
}
