import { router } from 'expo-router';

/** After a reload or a link there is no screen to go back to, so Back leads Home. */
export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}
