const { AndroidConfig } = require('expo/config-plugins');

const UNUSED = [
	// Expo's template, expo-file-system and expo-image-picker. The system's pickers need none.
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.WRITE_EXTERNAL_STORAGE',
	'android.permission.SYSTEM_ALERT_WINDOW',
	// expo-network, for reading the phone's address.
	'android.permission.ACCESS_WIFI_STATE',
	// expo-secure-store, for secrets behind a fingerprint.
	'android.permission.USE_BIOMETRIC',
	'android.permission.USE_FINGERPRINT',
	// What expo-notifications depends on: push, the install referrer, and badges on the app's icon.
	'com.google.android.c2dm.permission.RECEIVE',
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.huawei.android.launcher.permission.READ_SETTINGS',
	'com.huawei.android.launcher.permission.WRITE_SETTINGS',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Keeps out of the Android app what libraries ask for on behalf of features that Kelumo doesn't use. */
module.exports = function withoutUnusedPermissions(config) {
	return AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED);
};
