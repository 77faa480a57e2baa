import { useState } from 'react';

type Sheets<Name> = {
	show: (name: Name) => void;
	/** Spread these on the sheet of that name. */
	props: (name: Name) => { open: boolean; onClose: () => void };
	anyOpen: boolean;
};

/** Which of a screen's sheets is open. */
export function useSheets<Name extends string>(): Sheets<Name> {
	const [shown, setShown] = useState<Name>();
	return {
		show: setShown,
		props: (name) => ({
			open: shown === name,
			onClose: () => setShown((current) => (current === name ? undefined : current)),
		}),
		anyOpen: shown !== undefined,
	};
}
