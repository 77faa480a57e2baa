// Each library's own stand-in for its native half.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest')
);
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@gorhom/bottom-sheet', () => ({
	__esModule: true,
	...require('@gorhom/bottom-sheet/mock'),
}));

// FlashList's own `jestSetup` gives these sizes too, but replaces the list with an export that it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const sized = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: sized(900),
		measureFirstChildLayout: sized(900),
		measureItemLayout: sized(100),
	};
});

// A phone has no `Buffer`. Seeing Node's, the decoder would take Expo's `TextDecoder` for a full one.
jest.mock('@exodus/bytes/encoding.js', () => {
	const { Buffer } = globalThis;
	Object.assign(globalThis, { Buffer: undefined });
	const decoder = jest.requireActual('@exodus/bytes/encoding.js');
	Object.assign(globalThis, { Buffer });
	return decoder;
});

// On Android the date picker asks for these as soon as it is imported.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
	require('react-native').NativeModules[`RNC${picker}Picker`] = {
		open: jest.fn(async () => ({ action: 'dismissedAction' })),
		dismiss: jest.fn(async () => true),
	};
}
