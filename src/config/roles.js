export const ROLE_LABELS = { worker: 'Worker', supervisor: 'Supervisor', admin: 'Admin' };
