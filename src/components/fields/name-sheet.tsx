import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '@/src/domain/limits';

import { Button } from '../ui/button';
import { Sheet, type SheetProps } from '../ui/sheet';
import { FieldError } from './field';
import { TextBox } from './text-field';
import { useChecks } from './use-checks';

type Props = Pick<SheetProps, 'open' | 'onClose'> & {
	value: string;
	required?: boolean;
	/** The sheet stays open unless this resolves to something truthy. */
	onSave: (name: string) => Promise<unknown>;
};

/** Edits a person's display name. */
export function NameSheet(props: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Sheet open={props.open} onClose={props.onClose} title={t('settings.yourName')}>
			<NameForm {...props} />
		</Sheet>
	);
}

function NameForm({ value, required, onSave, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const [name, setName] = useState(value);
	const error = useChecks().text(name, { maxLength: LIMITS.displayNameLength, required });
	const submit = async (): Promise<void> => {
		if (!error && (await onSave(name.trim()))) onClose();
	};
	return (
		<View className="gap-4 px-5 pt-1">
			<TextBox
				label={t('settings.yourName')}
				value={name}
				onChange={setName}
				invalid={error !== undefined}
				autoComplete="given-name"
				onSubmitEditing={() => void submit()}
			/>
			{error !== undefined && <FieldError text={error} />}
			<Button label={t('common.save')} onPress={submit} />
		</View>
	);
}
