import type { Runtime } from '../runtime';

export type BackupContext = Pick<Runtime, 'services' | 'store'>;
