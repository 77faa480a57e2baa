import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { MemberRow } from '@/src/components/family/member-row';
import { TextField } from '@/src/components/fields/text-field';
import { useChecks } from '@/src/components/fields/use-checks';
import { Card } from '@/src/components/ui/section';
import { Notice } from '@/src/components/ui/states';
import { LIMITS } from '@/src/domain/limits';

import { JoinStep, type StepControls } from './join-step';

type Props = StepControls & { parents: readonly string[]; name: string };

/** Whose family it is, and what they will call the teen. */
export function NameStep({
	parents,
	name,
	onChange,
	onNext,
	...controls
}: Props & { onChange: (name: string) => void }): ReactNode {
	const { t } = useTranslation();
	const field = useRef<TextInput>(null);
	const [tried, setTried] = useState(false);
	const error = useChecks().text(name, { maxLength: LIMITS.displayNameLength, required: true });
	const submit = (): void => {
		if (!error) return onNext();
		setTried(true);
		field.current?.focus();
	};
	return (
		<JoinStep
			title={t('teen.join.whose')}
			intro={t('teen.join.nothingYet')}
			onNext={submit}
			{...controls}
		>
			<View className="gap-5 px-5">
				<Parents names={parents} />
				<TextField
					ref={field}
					label={t('settings.yourName')}
					hint={t('teen.join.nameHint')}
					value={name}
					onChange={onChange}
					error={tried ? error : undefined}
					autoCapitalize="words"
					autoComplete="given-name"
					enterKeyHint="next"
					onSubmitEditing={submit}
				/>
			</View>
		</JoinStep>
	);
}

/** A new phone's code: the name and the choices are those that the seat already has. */
export function OldSeatStep({ parents, name, ...controls }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<JoinStep
			title={t('teen.join.welcomeBack', { name })}
			intro={t('teen.join.newPhone')}
			{...controls}
		>
			<View className="gap-3 px-5">
				<Parents names={parents} />
				<Notice text={t('teen.join.newPhoneBackup')} />
			</View>
		</JoinStep>
	);
}

function Parents({ names }: { names: readonly string[] }): ReactNode {
	return (
		<Card className="gap-3">
			{names.map((displayName, index) => (
				<MemberRow key={index} plain member={{ displayName, role: 'parent' }} />
			))}
		</Card>
	);
}
