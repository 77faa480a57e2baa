import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AmountDisplay } from '@/src/components/keypad/amount-display';
import { HardwareKeys } from '@/src/components/keypad/hardware-keys';
import { Keypad } from '@/src/components/keypad/keypad';
import { Button } from '@/src/components/ui/button';
import { Screen } from '@/src/components/ui/screen';
import { useRoomyScreen } from '@/src/components/ui/screen-height';
import { hideToast } from '@/src/components/ui/toast';
import type { KeypadAmount } from '@/src/hooks/use-keypad';
import { useServices } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { Tone } from '@/src/theme/colours';

type Props = {
	header: ReactNode;
	amount: KeypadAmount;
	tone?: Tone;
	/** Under the amount: what it would mean. */
	hint?: ReactNode;
	/** True while a text field has the system's keyboard, which takes the keypad's place. */
	typing?: boolean;
	/** True while a field among the children has an error. */
	invalid?: boolean;
	action: string;
	onSubmit: (amountMinor: number) => Promise<unknown>;
	children?: ReactNode;
};

/** A screen that is mainly one amount: the figure on top, the keypad and the action under the thumb. */
export function KeypadScreen({
	header,
	amount,
	tone,
	hint,
	typing = false,
	invalid = false,
	action,
	onSubmit,
	children,
}: Props): ReactNode {
	const { readClipboard } = useServices().device;
	const roomy = useRoomyScreen();
	const focused = useIsFocused();
	const [refusals, setRefusals] = useState(0);
	useEffect(() => hideToast(), []);
	const submit = useSingleFlight(async () => {
		const minor = amount.require();
		if (minor === undefined || invalid) setRefusals(refusals + 1);
		else await onSubmit(minor);
	});

	return (
		<Screen
			refusals={refusals}
			header={
				<>
					{header}
					<HardwareKeys
						listening={focused && !typing}
						onType={amount.type}
						onPaste={amount.paste}
						onSubmit={submit}
					/>
				</>
			}
			footer={
				<>
					{!typing && <Keypad onKey={amount.press} />}
					<Button label={action} onPress={submit} />
				</>
			}
		>
			<View className={roomy ? 'pb-2 pt-6' : undefined}>
				<AmountDisplay
					expression={amount.expression}
					tone={tone}
					error={amount.error}
					onPress={() => Keyboard.dismiss()}
					onPaste={() => void readClipboard().then(amount.paste, () => undefined)}
				>
					{hint}
				</AmountDisplay>
			</View>
			{children}
		</Screen>
	);
}
