import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function chromiumPath(): string {
	const found =
		process.env.CHROMIUM_PATH ??
		NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
	return found;
}

/** The phone that journeys, screenshots and benchmarks use. */
export const PHONE = {
	viewport: { width: 390, height: 844 },
	locale: 'en-IE',
	// Wherever midnight is hours away, so that today doesn't change in the middle of a journey.
	timezoneId: new Date().getUTCHours() < 20 ? 'Europe/Dublin' : 'America/Vancouver',
};
