// What a browser does for its own pages and controls, and can't do for ours.

const isShown = (element: Element): boolean =>
	!element.closest('[aria-hidden="true"]') && element.getClientRects().length > 0;

function startOfScreen(within: Element): HTMLElement | undefined {
	const start =
		[...within.querySelectorAll('h1')].find(isShown) ??
		within.querySelector<HTMLElement>('main');
	start?.setAttribute('tabindex', '-1');
	return start ?? undefined;
}

/**
 * When the focused control is covered or removed, the focus goes to the last one used that still
 * shows, which after going back is the one that opened the screen. Failing that, it goes to the title.
 */
function keepFocus(): void {
	let used: HTMLElement[] = [];
	let checking = 0;

	const remember = ({ target }: FocusEvent): void => {
		if (target instanceof HTMLElement && !target.matches('main'))
			used = [...used.filter((each) => each !== target && each.isConnected), target];
	};
	const check = (): void => {
		checking = 0;
		const last = used.at(-1);
		// On a screen with no title, or none yet, the focus waits on `main`.
		if (!last || (isShown(last) && !document.activeElement?.matches('main'))) return;
		const front = document.querySelector('[role="dialog"]') ?? document.body;
		// Returning to a field would bring up a phone's keyboard.
		const earlier = used.findLast(
			(each) => front.contains(each) && !each.matches('input') && isShown(each)
		);
		(earlier ?? startOfScreen(front))?.focus({ preventScroll: true });
	};

	const changes = new MutationObserver(() => (checking ||= requestAnimationFrame(check)));
	changes.observe(document.body, {
		subtree: true,
		childList: true,
		attributeFilter: ['aria-hidden'],
	});
	document.addEventListener('focusin', remember);
}

/** Arrows only move the focus, because choosing may close a sheet or change what a family sees. */
function moveWithinGroup(event: KeyboardEvent): void {
	const { target, key, altKey, metaKey } = event;
	const kinds = '[role="radio"], [role="tab"]';
	if (!(target instanceof HTMLElement) || !target.matches(kinds) || altKey || metaKey) return;
	const right = getComputedStyle(target).direction === 'rtl' ? -1 : 1;
	const step = { ArrowDown: 1, ArrowUp: -1, ArrowRight: right, ArrowLeft: -right }[key];
	const group = target.closest('[role="radiogroup"], [role="tablist"]');
	if (!step || !group) return;

	event.preventDefault();
	const members = [...group.querySelectorAll<HTMLElement>(kinds)].filter(
		({ ariaDisabled }) => ariaDisabled !== 'true'
	);
	members.at((members.indexOf(target) + step) % members.length)?.focus();
}

keepFocus();
document.addEventListener('keydown', moveWithinGroup);
