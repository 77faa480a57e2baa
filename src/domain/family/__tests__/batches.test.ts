import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { seatAsChild } from '@/test/family/seat';
import { TestNotebook } from '@/test/test-notebook';

import { learnLastBatch, noteSent } from '../batches';

test('days of failed uploads don’t swell the notebook, and the latest is still recognised', () => {
	const teen = new TestNotebook();
	teen.run(seatAsChild('all'));
	const after = teen.notebook.sharing!.accepted;
	const attempts = Array.from({ length: 1000 }, () => randomUUID());
	for (const batchId of attempts) teen.run(noteSent({ after, batchId }));
	expect(teen.notebook.sharing?.unanswered).toHaveLength(100);

	teen.run(learnLastBatch(after, attempts.at(-1)!));
	expect(teen.notebook.sharing).toMatchObject({ phase: 'live', accepted: attempts.at(-1) });
});
