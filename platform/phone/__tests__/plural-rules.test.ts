import { runInNewContext } from 'node:vm';

import { LANGUAGE_TAGS } from '@/src/i18n/languages';
import { createTranslator } from '@/src/i18n/translator';

const NodePluralRules = runInNewContext('Intl.PluralRules');
const COUNTS = [0, 1, 2, 3, 5, 11, 21, 22, 100, 1_000_000];

test.each(LANGUAGE_TAGS)(
	'%s counts by its own rules on Hermes, not by English ones',
	async (tag) => {
		const rules = new NodePluralRules(tag);
		const translator = await createTranslator(tag);
		for (const form of rules.resolvedOptions().pluralCategories)
			translator.addResource(tag, 'translation', `${tag}_${form}`, form);

		expect(COUNTS.map((count) => translator.t(tag, { count }))).toEqual(
			COUNTS.map((count) => rules.select(count))
		);
	}
);
