import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { photoPath } from '@/src/db/photos';
import { archiveGoal, deleteGoal } from '@/src/domain/goals/actions';
import { undo } from '@/src/domain/notebook/run-action';
import { TestNotebook } from '@/test/test-notebook';
import { testServices } from '@/test/test-services';

import { createRuntime } from '../runtime';
import { removeUnusedPhotos } from '../unused-photos';

async function goalWithPhoto() {
	let now = Date.parse('2027-01-08T12:00Z');
	const services = testServices({
		device: { ...testServices().device, now: () => new Date(now) },
	});
	const runtime = createRuntime(services);
	const teen = new TestNotebook();
	const photoId = randomUUID();
	const goalId = teen.goal(100_00, { photoId });
	await runtime.store.replace(teen.notebook);
	await services.files.create(photoPath(photoId), new Uint8Array(1));

	const survivesSweep = async (hoursLater: number) => {
		now += hoursLater * 3_600_000;
		await removeUnusedPhotos(runtime);
		return services.files.exists(photoPath(photoId));
	};
	return { store: runtime.store, goalId, survivesSweep };
}

test('the picture of a deleted goal goes after a day, and not before', async () => {
	const { store, goalId, survivesSweep } = await goalWithPhoto();
	await store.commit(deleteGoal(goalId));

	expect(await survivesSweep(100)).toBe(true);
	expect(await survivesSweep(23)).toBe(true);
	expect(await survivesSweep(1)).toBe(false);
});

test('an archived goal keeps its picture', async () => {
	const { store, goalId, survivesSweep } = await goalWithPhoto();
	await store.commit(archiveGoal(goalId));
	await survivesSweep(0);

	expect(await survivesSweep(100)).toBe(true);
});

test('Undo saves the picture, and deleting again starts a new wait', async () => {
	const { store, goalId, survivesSweep } = await goalWithPhoto();
	const deletion = await store.commit(deleteGoal(goalId));
	await survivesSweep(0);
	await store.commit(undo(deletion));
	expect(await survivesSweep(48)).toBe(true);

	await store.commit(deleteGoal(goalId));
	expect(await survivesSweep(1)).toBe(true);
});
