import { createContext, use, useState, type ReactNode } from 'react';

export type SheetProps = {
	open: boolean;
	onClose: () => void;
	title: string;
	/** Full height whatever it holds, so that searching in it doesn't make it jump. */
	tall?: boolean;
	/** Mounted afresh each time it opens. On a phone they sit outside the screen's own contexts. */
	children: ReactNode;
};

export type ShownSheetProps = SheetProps & { onGone: () => void };

/** Hands in `SlidingSheet`, so that a closed sheet doesn't bring its libraries into the first screen. */
export const RenderSheetContext = createContext<(props: ShownSheetProps) => ReactNode>(() => null);

export function Sheet(props: SheetProps): ReactNode {
	const renderSheet = use(RenderSheetContext);
	const [shown, setShown] = useState(props.open);
	if (props.open && !shown) setShown(true);
	return shown && renderSheet({ ...props, onGone: () => setShown(false) });
}
