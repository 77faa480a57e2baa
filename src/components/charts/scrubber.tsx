import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useLook } from '@/src/theme/look';

type Props = {
	label: string;
	index: number;
	text: string;
	onChange: (index: number) => void;
	count: number;
	column: number;
};

/** Lies over a plot, whose columns are too narrow to be buttons. To a screen reader or a keyboard it is a slider. */
export function Scrubber({ label, index, text, onChange, count, column }: Props): ReactNode {
	const { rightToLeft } = useLook();
	const moveTo = (wanted: number): void => onChange(Math.max(0, Math.min(count - 1, wanted)));
	const follow = ({ nativeEvent }: GestureResponderEvent): void => {
		const fromLeft = Math.floor(nativeEvent.locationX / column);
		moveTo(rightToLeft ? count - 1 - fromLeft : fromLeft);
	};
	const rightwards = rightToLeft ? -1 : 1;
	const steps: Partial<Record<string, number>> = {
		ArrowRight: rightwards,
		ArrowLeft: -rightwards,
		ArrowUp: 1,
		ArrowDown: -1,
		End: count,
		Home: -count,
	};
	const keyboard = {
		onKeyDown(event: KeyboardEvent): void {
			const step = steps[event.key];
			if (!step) return;
			event.preventDefault();
			moveTo(index + step);
		},
	};

	return (
		<View
			accessible
			// iOS makes only this spelling adjustable; a browser turns it into "slider".
			accessibilityRole="adjustable"
			tabIndex={0}
			aria-label={label}
			aria-valuemin={1}
			aria-valuemax={count}
			aria-valuenow={index + 1}
			aria-valuetext={text}
			accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
			onAccessibilityAction={({ nativeEvent }) =>
				moveTo(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
			}
			onStartShouldSetResponder={() => true}
			onResponderGrant={follow}
			onResponderMove={follow}
			className="absolute inset-0 web:cursor-pointer web:touch-pan-y web:select-none"
			{...keyboard}
		/>
	);
}
