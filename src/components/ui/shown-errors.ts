import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

type ViewRef = RefObject<View | null>;

/** Room above an error for its field and label. */
const FIELD_HEIGHT = 96;

/** The errors on a screen, in or out of sight. */
export const ShownErrorsContext = createContext<Set<ViewRef> | undefined>(undefined);

/** The ref for an error's view, by which its screen finds it. */
export function useShownError(): ViewRef {
	const errors = use(ShownErrorsContext);
	const view = useRef<View>(null);
	useEffect(() => {
		errors?.add(view);
		return () => void errors?.delete(view);
	}, [errors]);
	return view;
}

/** Scrolls to the topmost error each time that `refusals` rises. Returns the context's value. */
export function useScrollToError(
	refusals: number,
	scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
	content: ViewRef
): Set<ViewRef> {
	const [errors] = useState(() => new Set<ViewRef>());
	useEffect(() => {
		if (refusals === 0 || !content.current) return;
		const places: number[] = [];
		for (const error of errors)
			error.current?.measureLayout(content.current, (_x, y) => {
				places.push(Math.max(0, y - FIELD_HEIGHT));
				scroller.current?.scrollTo({ y: Math.min(...places), animated: false });
			});
	}, [refusals, errors, scroller, content]);
	return errors;
}
