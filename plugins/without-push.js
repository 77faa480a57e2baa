const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications always asks for Apple's push entitlement.
 * List this before it: the plugin listed first has the last word.
 */
module.exports = function withoutPush(config) {
	return withEntitlementsPlist(config, (project) => {
		delete project.modResults['aps-environment'];
		return project;
	});
};
