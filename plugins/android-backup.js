const path = require('node:path');

const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	XML,
} = require('expo/config-plugins');

// Naming one folder leaves out all the rest: the tokens, and the notebook's own files, which can
// pass the 25 MB above which Android backs up nothing.
const COVERED = { include: [{ $: { domain: 'file', path: 'backups/' } }] };

/** By the manifest's attribute. Android 12 and later read the second. */
const RULES = {
	fullBackupContent: { name: 'backup_rules', xml: { 'full-backup-content': COVERED } },
	dataExtractionRules: {
		name: 'data_extraction_rules',
		xml: {
			'data-extraction-rules': { 'cloud-backup': [COVERED], 'device-transfer': [COVERED] },
		},
	},
};

/** Has Android's own backup take Kelumo's automatic backups along. */
module.exports = function withAndroidBackup(config) {
	const named = withAndroidManifest(config, (project) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
		for (const [attribute, { name }] of Object.entries(RULES)) {
			application.$[`android:${attribute}`] = `@xml/${name}`;
		}
		return project;
	});

	const writeRules = async (project) => {
		const folder = await AndroidConfig.Paths.getResourceFolderAsync(
			project.modRequest.projectRoot
		);
		for (const { name, xml } of Object.values(RULES)) {
			await XML.writeXMLAsync({ path: path.join(folder, 'xml', `${name}.xml`), xml });
		}
		return project;
	};
	return withDangerousMod(named, ['android', writeRules]);
};
