import { act, fireEvent, screen } from '@testing-library/react-native';
import { Appearance, AppState, DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';

import { showToast } from '@/src/components/ui/toast';
import { openApp, settle, tap } from '@/test/phone/open-app';
import { TestNotebook } from '@/test/test-notebook';

const openEntry = () => openApp({ notebook: new TestNotebook().notebook, url: '/entry' });
const hiddenField = () => screen.getByTestId('hardware-keys', { includeHiddenElements: true });
const fieldsTold = (command) =>
	TextInput.prototype[command].mock.contexts.map(
		({ props }) => props['aria-label'] ?? props.testID
	);

afterEach(() => jest.clearAllMocks());

test('a failed save’s message is not left behind the keyboard', async () => {
	const { height } = jest.mocked(useReanimatedKeyboardAnimation)();
	height.get.mockReturnValue(-300);
	await openEntry();
	act(() => showToast({ text: 'Not saved', failed: true }));

	const layer = screen.root.find(({ type, props }) => type === 'View' && props.role === 'status');
	expect(layer).toHaveTextContent('Not saved');
	expect(layer).toHaveStyle({ transform: [{ translateY: -300 }] });
	height.get.mockReturnValue(0);
});

test('a hardware Backspace erases one digit, though only iOS reports the key', async () => {
	await openEntry();
	for (const typed of ['1', '12', '123']) fireEvent.changeText(hiddenField(), typed);
	if (Platform.OS === 'ios')
		fireEvent(hiddenField(), 'keyPress', { nativeEvent: { key: 'Backspace' } });
	fireEvent.changeText(hiddenField(), '12');

	expect(screen.getByRole('button', { name: 'Amount: €12' })).toBeOnTheScreen();
});

test('a sheet hides the screens from a screen reader without giving them a new native parent', async () => {
	await openEntry();
	await tap('All');

	expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
	const [cover] = screen.root.findAll(
		({ type, props }) => type === 'View' && props['aria-hidden']
	);
	expect(cover).toContainElement(hiddenField());
	expect(cover).toHaveProp('collapsable', false);
});

test('the system’s own controls follow a look that was chosen in Settings', async () => {
	const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
	const { notebook } = new TestNotebook();
	await openApp({
		notebook: { ...notebook, preferences: { ...notebook.preferences, appearance: 'dark' } },
	});

	expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

if (Platform.OS === 'android') {
	test('closing the keyboard with Back leaves the note, so that the keypad returns', async () => {
		await openEntry();
		fireEvent(screen.getByLabelText('Note'), 'focus');
		act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

		expect(fieldsTold('blur')).toEqual(['Note']);
	});

	test('coming back from another app does not open the keyboard over the keypad', async () => {
		await openEntry();
		for (const [event, listener] of AppState.addEventListener.mock.calls)
			if (event === 'blur') listener();

		expect(fieldsTold('blur')).toContain('hardware-keys');
	});
}

test('a double tap on an Again chip logs it once, and a later tap logs it again', async () => {
	const teen = new TestNotebook();
	teen.spend(1_00, { note: 'Gum' });
	teen.spend(1_00, { note: 'Gum' });
	const { store } = await openApp({ notebook: teen.notebook });
	for (const timestamp of [1000, 1150, 2000]) {
		const nativeEvent = { pageX: 60, pageY: 300, timestamp };
		fireEvent.press(screen.getByRole('button', { name: /Gum/ }), { nativeEvent });
		await settle();
	}

	expect(store.notebook!.entries.size).toBe(4);
});
