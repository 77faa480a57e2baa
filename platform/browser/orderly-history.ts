// The router gives its own step back through history 100 ms. If a busy browser takes longer, the
// router writes the next address too early, and then takes the step for the person's Back, which
// closes whatever has opened since. So what follows a step waits here until it has landed.

/** A step past the end of history never lands. */
const GIVE_UP_MS = 10_000;

let waiting: (() => void)[] | undefined;
let giveUp: ReturnType<typeof setTimeout> | undefined;

function inTurn<Args extends unknown[]>(call: (...args: Args) => void): (...args: Args) => void {
	return function attempt(...args) {
		if (waiting) waiting.push(() => attempt(...args));
		else call(...args);
	};
}

function carryOn(): void {
	const calls = waiting ?? [];
	waiting = undefined;
	clearTimeout(giveUp);
	for (const call of calls) call();
}

const go = history.go.bind(history);
history.go = inTurn((delta?: number) => {
	waiting = [];
	giveUp = setTimeout(carryOn, GIVE_UP_MS);
	go(delta);
});
history.pushState = inTurn(history.pushState.bind(history));
history.replaceState = inTurn(history.replaceState.bind(history));

addEventListener('popstate', (event) => {
	const routerGaveUp = Boolean(waiting?.length);
	if (routerGaveUp) event.stopImmediatePropagation();
	carryOn();
});
