import type { Scanner } from '@/src/services/scanner';

export const scanner: Scanner = { load: () => import('./viewfinder') };
