import { deleteDevice, selectUserDevices } from './deviceQueries.js';
import { findDeliverableNotification } from './notificationQueries.js';

// The queue's backoff starts the fourth attempt about 30 seconds after the first.
const PUSH_ATTEMPT_COUNT = 4;

/** A message that stands for several assignments has no target, so it opens the inbox. */
function createMessage({ id, title, body, recipientId, targetEntity, targetId }, count) {
  if (count > 1) {
    const summary = `${count} tasks, hazards or actions are now yours.`;
    return { id, title: 'Work assigned to you', body: summary, data: { recipientId } };
  }
  return { id, title, body, data: { notificationId: id, recipientId, targetEntity, targetId } };
}

/** Returns `sent`, `unregistered` or `failed`. */
async function pushToDevice({ database, logger, pushSenders }, { platform, token }, message) {
  try {
    const outcome = await pushSenders[platform].send(token, message);
    if (outcome === 'unregistered') await deleteDevice(database, token);
    return outcome;
  } catch (err) {
    logger.warn({ err, platform }, 'A push notification was not delivered');
    return 'failed';
  }
}

const sendMail = ({ mailer }, recipient, message) =>
  mailer.send({
    to: recipient.email,
    subject: `Midrail: ${message.title}`,
    text: [
      message.body,
      'Open Midrail and tap the bell on Home to see it. This came by e-mail because no phone of yours could be notified.',
    ].join('\n\n'),
  });

/**
 * A job: pushes a notification to its recipient's phones, or e-mails it if none accepts it.
 * `sessionId` limits the job to one phone that failed when another succeeded. `count` is the number
 * of notifications that the message stands for.
 */
export async function deliverNotification(services, payload, { attemptNumber }) {
  const { database, jobQueue, pushSenders } = services;
  const { orgId, notificationId, sessionId, count } = payload;
  const delivery = await findDeliverableNotification(database, orgId, notificationId);
  if (!delivery) return;

  const message = createMessage(delivery.notification, count);
  const devices = (await selectUserDevices(database, delivery.recipient.userId)).filter(
    (device) => pushSenders[device.platform] && (!sessionId || device.sessionId === sessionId),
  );
  const outcomes = await Promise.all(
    devices.map((device) => pushToDevice(services, device, message)),
  );
  const failedDevices = devices.filter((_device, index) => outcomes[index] === 'failed');

  if (outcomes.includes('sent')) {
    const retries = failedDevices.map((device) => ({ ...payload, sessionId: device.sessionId }));
    await jobQueue.enqueue(database, 'deliverNotification', retries);
  } else if (failedDevices.length > 0 && attemptNumber < PUSH_ATTEMPT_COUNT) {
    throw new Error(`Attempt ${attemptNumber} to push notification ${notificationId} failed`);
  } else if (!sessionId) {
    await sendMail(services, delivery.recipient, message);
  }
}
