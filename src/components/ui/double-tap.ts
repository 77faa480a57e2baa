import type { GestureResponderEvent } from 'react-native';

type Tap = { x: number; y: number; at: number };

/** How long the second half of a double tap may take to come. */
export const DOUBLE_TAP_MS = 400;
/** How far a finger drifts between the halves of a double tap. */
const DRIFT = 24;

let last: Tap | undefined;

/** A keyboard or a screen reader presses at no position, and a mouse doesn't bounce. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
	const touch = event?.nativeEvent;
	if (!event || !touch?.pageX) return undefined;
	if ('pointerType' in touch && touch.pointerType === 'mouse') return undefined;
	// On a phone the event's own time is when JavaScript got to it, which a save can delay.
	return { x: touch.pageX, y: touch.pageY, at: touch.timestamp || event.timeStamp };
}

/**
 * Whether a press is the second half of a double tap. It would act twice, or land on whatever the
 * first half brought under the finger: a tab behind Save, or a dialog's "Delete".
 */
export function isSecondTap(event: GestureResponderEvent, repeatable: boolean): boolean {
	const [first, tap] = [last, tapOf(event)];
	const second =
		first !== undefined &&
		tap !== undefined &&
		Math.abs(tap.at - first.at) < DOUBLE_TAP_MS &&
		Math.hypot(tap.x - first.x, tap.y - first.y) < DRIFT;
	last = second || repeatable ? undefined : tap;
	return second;
}
