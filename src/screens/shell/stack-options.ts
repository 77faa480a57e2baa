export const STACK_OPTIONS = {
	headerShown: false,
	// From iOS 26 a swipe anywhere goes back, which would take a finger that is reading a chart.
	fullScreenGestureEnabled: false,
};
