/** Decides the typeface: Lexend, Geologica, or the system's own. */
export type Script = 'latin' | 'cyrillicGreek' | 'system';

type LanguageFacts = {
	/** In the language itself. */
	name: string;
	englishName: string;
	/** Used when the device names none. */
	region: string;
	script: Script;
	rightToLeft?: boolean;
};

const FACTS = {
	en: { name: 'English', englishName: 'English', region: 'US', script: 'latin' },
	id: { name: 'Bahasa Indonesia', englishName: 'Indonesian', region: 'ID', script: 'latin' },
	cs: { name: 'Čeština', englishName: 'Czech', region: 'CZ', script: 'latin' },
	da: { name: 'Dansk', englishName: 'Danish', region: 'DK', script: 'latin' },
	de: { name: 'Deutsch', englishName: 'German', region: 'DE', script: 'latin' },
	es: { name: 'Español', englishName: 'Spanish', region: 'ES', script: 'latin' },
	fr: { name: 'Français', englishName: 'French', region: 'FR', script: 'latin' },
	it: { name: 'Italiano', englishName: 'Italian', region: 'IT', script: 'latin' },
	hu: { name: 'Magyar', englishName: 'Hungarian', region: 'HU', script: 'latin' },
	nl: { name: 'Nederlands', englishName: 'Dutch', region: 'NL', script: 'latin' },
	nb: { name: 'Norsk bokmål', englishName: 'Norwegian', region: 'NO', script: 'latin' },
	pl: { name: 'Polski', englishName: 'Polish', region: 'PL', script: 'latin' },
	'pt-BR': {
		name: 'Português (Brasil)',
		englishName: 'Portuguese',
		region: 'BR',
		script: 'latin',
	},
	ro: { name: 'Română', englishName: 'Romanian', region: 'RO', script: 'latin' },
	fi: { name: 'Suomi', englishName: 'Finnish', region: 'FI', script: 'latin' },
	sv: { name: 'Svenska', englishName: 'Swedish', region: 'SE', script: 'latin' },
	vi: { name: 'Tiếng Việt', englishName: 'Vietnamese', region: 'VN', script: 'latin' },
	tr: { name: 'Türkçe', englishName: 'Turkish', region: 'TR', script: 'latin' },
	el: { name: 'Ελληνικά', englishName: 'Greek', region: 'GR', script: 'cyrillicGreek' },
	ru: { name: 'Русский', englishName: 'Russian', region: 'RU', script: 'cyrillicGreek' },
	uk: { name: 'Українська', englishName: 'Ukrainian', region: 'UA', script: 'cyrillicGreek' },
	he: { name: 'עברית', englishName: 'Hebrew', region: 'IL', script: 'system', rightToLeft: true },
	ar: {
		name: 'العربية',
		englishName: 'Arabic',
		region: 'EG',
		script: 'system',
		rightToLeft: true,
	},
	hi: { name: 'हिन्दी', englishName: 'Hindi', region: 'IN', script: 'system' },
	th: { name: 'ไทย', englishName: 'Thai', region: 'TH', script: 'system' },
	ko: { name: '한국어', englishName: 'Korean', region: 'KR', script: 'system' },
	ja: { name: '日本語', englishName: 'Japanese', region: 'JP', script: 'system' },
	'zh-Hans': { name: '简体中文', englishName: 'Chinese', region: 'CN', script: 'system' },
} satisfies Record<string, LanguageFacts>;

export type Language = keyof typeof FACTS;

export const LANGUAGES: Record<Language, LanguageFacts> = FACTS;
export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as Language[];

/** Codes that older Android versions report, and Norway's other two. */
const ALIASES: Record<string, string> = { iw: 'he', in: 'id', no: 'nb', nn: 'nb' };

const baseOf = (tag: string): string => tag.toLowerCase().replace(/[-_].*/, '');

/** The first of the wanted languages that Kelumo has in any variety, or English. */
export function closestLanguage(...wanted: string[]): Language {
	for (const base of wanted.map(baseOf)) {
		const match = LANGUAGE_TAGS.find((tag) => baseOf(tag) === (ALIASES[base] ?? base));
		if (match) return match;
	}
	return 'en';
}

/** The locale for numbers and dates: the chosen language, as it is written where the device is. */
export function localeOf(language: Language, region = LANGUAGES[language].region): string {
	return `${language.replace(/-[A-Z]{2}$/, '')}-${region}`;
}
