// The heavy halves of backups and of the family. As two lazy files they would share zod, and
// Metro would load it at start.
export { startClient } from '@/src/sync/client';
export * as backupJobs from './backups/jobs';
