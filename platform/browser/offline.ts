function isTyping(): boolean {
	return [...document.querySelectorAll('input')].some(({ value }) => value !== '');
}

/**
 * Keeps the app's files for use offline. A new release downloads in the background and takes over
 * at the next start, because a running page still needs the files of its own release.
 */
export async function workOffline(): Promise<void> {
	// Browsers have none in private windows or without HTTPS.
	if (!('serviceWorker' in navigator)) return;
	const workers = navigator.serviceWorker;
	let running = workers.controller;
	workers.addEventListener('controllerchange', () => {
		if (running && !isTyping()) location.reload();
		running = workers.controller;
	});
	const { waiting } = await workers.register('/sw.js');
	waiting?.postMessage({ type: 'SKIP_WAITING' });
}
