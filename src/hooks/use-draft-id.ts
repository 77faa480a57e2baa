import { useState } from 'react';

import type { Id } from '@/src/domain/ids';

import { useServices } from './use-runtime';

/** One id for as long as a form is open, so that saving it twice writes one record. */
export function useDraftId(existing?: Id): Id {
	const [fresh] = useState(useServices().device.newId);
	return existing ?? fresh;
}
