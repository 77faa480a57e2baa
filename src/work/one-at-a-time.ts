export type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** A line of jobs. Each starts when the one before has ended, even in failure. */
export function oneAtATime(): Enqueue {
	let last: Promise<unknown> = Promise.resolve();
	return (job) => {
		const result = last.then(job);
		last = result.catch(() => undefined);
		return result;
	};
}
