/** Home is the one screen on which a reload can't interrupt anything. */
function reloadAtHome(): void {
	if (location.pathname === '/') location.reload();
}

/**
 * Keeps the app's files for use offline. A new release downloads in the background and takes over
 * after the next start, because a running page still needs the files of its own release.
 */
export async function workOffline(): Promise<void> {
	// Browsers have none without HTTPS.
	if (!('serviceWorker' in navigator)) return;
	const workers = navigator.serviceWorker;
	let running = workers.controller;
	workers.addEventListener('controllerchange', () => {
		if (running) {
			reloadAtHome();
			document.addEventListener('visibilitychange', reloadAtHome);
		}
		running = workers.controller;
	});
	const { waiting } = await workers.register('/sw.js');
	waiting?.postMessage({ type: 'SKIP_WAITING' });
}
