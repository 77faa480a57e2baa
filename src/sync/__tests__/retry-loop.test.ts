import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { RetryLoop } from '../retry-loop';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('backs off, but never so far that a change waits more than half a minute', async () => {
	const times: number[] = [];
	const loop = new RetryLoop(async () => {
		times.push(Date.now());
		throw new Error('offline');
	});
	loop.nudge();
	await vi.advanceTimersByTimeAsync(3_600_000);
	await loop.stop();

	const waits = times.slice(1).map((time, index) => time - times[index]!);
	expect(waits[0]).toBeLessThanOrEqual(1_000);
	expect(Math.min(...waits.slice(5))).toBeGreaterThanOrEqual(15_000);
	expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);
	expect(vi.getTimerCount()).toBe(0);
});

it('runs once more, and only once, for any number of nudges during a pass', async () => {
	const job = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
	const loop = new RetryLoop(job);
	loop.nudge();
	await vi.advanceTimersByTimeAsync(50);
	for (let nudges = 0; nudges < 10; nudges++) loop.nudge();
	await vi.runAllTimersAsync();
	expect(job).toHaveBeenCalledTimes(2);
});

it('doesn’t wait half a minute because many changes were made in a short outage', async () => {
	const job = vi.fn(() => Promise.reject(new Error('offline')));
	const loop = new RetryLoop(job);
	for (let changes = 0; changes < 10; changes++) await loop.run().catch(() => undefined);
	await vi.advanceTimersByTimeAsync(1_000);
	await loop.stop();
	expect(job).toHaveBeenCalledTimes(11);
});
