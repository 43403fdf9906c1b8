import { deleteExpiredSignInData } from '../modules/auth/signInService.js';
import { deleteUnattachedPhotos } from '../modules/media/mediaService.js';
import { sendInviteMail } from '../modules/members/inviteMail.js';
import { deliverNotification } from '../modules/notifications/deliveryService.js';
import { sendCaseReminders } from '../modules/osha/reminderService.js';
import { refreshExpiredScores } from '../modules/scores/scoreService.js';
import { generateWeeklyTasks } from '../modules/tasks/taskService.js';
import { releaseAbandonedJobs } from './jobQueue.js';

/** Every job by name. A task is `async (services, payload, { attemptNumber })`; throwing retries it. */
export const TASKS = {
  deleteExpiredSignInData,
  deleteUnattachedPhotos,
  deliverNotification,
  generateWeeklyTasks,
  refreshExpiredScores,
  releaseAbandonedJobs,
  sendCaseReminders,
  sendInviteMail,
};

/** Crontab schedules in UTC. Replicas share them, so each run happens once. */
export const SCHEDULES = {
  deleteExpiredSignInData: '17 * * * *',
  generateWeeklyTasks: '*/15 * * * *',
  deleteUnattachedPhotos: '43 3 * * *',
  refreshExpiredScores: '*/15 * * * *',
  releaseAbandonedJobs: '* * * * *',
  sendCaseReminders: '7 * * * *',
};
