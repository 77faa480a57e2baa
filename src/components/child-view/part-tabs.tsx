import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

type Props<Part> = {
	parts: readonly { value: Part; label: string }[];
	value: Part;
	onChange: (part: Part) => void;
};

/** Tabs across the top, which scroll when their words don't fit. */
export function PartTabs<Part extends string>({ parts, value, onChange }: Props<Part>): ReactNode {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			className="shrink-0 grow-0 border-b border-line"
			contentContainerClassName="grow px-2.5"
		>
			<View role="tablist" className="grow flex-row">
				{parts.map((part) => {
					const selected = part.value === value;
					return (
						<Touchable
							key={part.value}
							role="tab"
							aria-selected={selected}
							onPress={() => onChange(part.value)}
							className={clsx(
								'min-h-11 grow items-center justify-center border-b-2 px-1.5',
								selected ? 'border-brand' : 'border-transparent'
							)}
						>
							<Text
								variant="small"
								weight="medium"
								tone={selected ? 'brand' : 'soft'}
							>
								{part.label}
							</Text>
						</Touchable>
					);
				})}
			</View>
		</ScrollView>
	);
}
