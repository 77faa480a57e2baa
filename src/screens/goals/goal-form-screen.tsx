import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/src/components/fields/amount-field';
import { DateField } from '@/src/components/fields/date-field';
import { TextField } from '@/src/components/fields/text-field';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { photoPath } from '@/src/db/photos';
import { saveGoal } from '@/src/domain/goals/actions';
import type { Goal } from '@/src/domain/records';
import { useFamily } from '@/src/hooks/use-family';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useNotebook, useServices } from '@/src/hooks/use-runtime';
import { showSaveFailed, useSave } from '@/src/hooks/use-save';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { FileStore } from '@/src/services/files';

import { NotFoundScreen } from '../shell/lost-screens';
import { PictureField } from './picture-field';
import { useGoalFields, type GoalFields, type GoalFieldsProps } from './use-goal-fields';

/** A new goal, or with `?id=` an earlier one. */
export function GoalFormScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id?: string }>();
	const stored = useNotebook(({ goals }) => goals.get(id ?? ''));
	return id !== undefined && !stored ? <NotFoundScreen /> : <GoalForm stored={stored} />;
}

/** Resolves to false if the file can't be written. */
async function storeNewPhoto(
	files: FileStore,
	{ photoId, newPhoto }: GoalFields
): Promise<boolean> {
	try {
		if (photoId && newPhoto) await files.create(photoPath(photoId), newPhoto.bytes);
		return true;
	} catch {
		return false;
	}
}

function GoalForm({ stored }: { stored?: Goal }): ReactNode {
	const { t } = useTranslation();
	const { files, device } = useServices();
	const save = useSave();
	const { fields, onChange, errors, deadlines, ...form } = useGoalFields(stored);
	const leave = useLeaveGuard(form.edited);

	const submit = useSingleFlight(async () => {
		const draft = form.require();
		if (!draft) device.feel('error');
		else if (!(await storeNewPhoto(files, fields))) showSaveFailed(t);
		else if (await save(saveGoal(draft), { done: t('common.saved') })) leave();
	});

	return (
		<Screen
			refusals={form.refusals}
			className="gap-5 px-5"
			header={<BackHeader title={t(stored ? 'goals.edit' : 'goals.new')} />}
			footer={<Button label={t('common.save')} onPress={submit} />}
		>
			<PictureField fields={fields} onChange={onChange} />
			<TextField
				label={t('common.name')}
				placeholder={t('goals.form.namePlaceholder')}
				autoComplete="off"
				value={fields.name}
				onChange={(name) => onChange({ name })}
				error={errors.name}
			/>
			<AmountField
				label={t('goals.form.target')}
				value={fields.target}
				onChange={(target) => onChange({ target })}
				error={errors.target}
			/>
			<SwitchRow
				plain
				title={t('goals.form.deadline')}
				detail={t('goals.form.deadlineHint')}
				value={fields.hasDeadline}
				onChange={(hasDeadline) => onChange({ hasDeadline })}
			/>
			{fields.hasDeadline && (
				<DateField
					label={t('common.date')}
					value={fields.deadline}
					onChange={(deadline) => onChange({ deadline })}
					allowed={deadlines}
					error={errors.deadline}
				/>
			)}
			<VisibilitySwitch fields={fields} onChange={onChange} />
		</Screen>
	);
}

/** Only a child in a family has anyone to show a goal to. */
function VisibilitySwitch({ fields, onChange }: GoalFieldsProps): ReactNode {
	const { t } = useTranslation();
	const sharing = useNotebook((notebook) => notebook.sharing !== null);
	const members = useFamily(({ seat }) => seat.view?.members);
	if (!sharing) return null;

	const names = members
		?.filter(({ role }) => role !== 'child')
		.map(({ displayName }) => displayName)
		.join(', ');
	const hint = t('goals.form.visibleHint');
	return (
		<SwitchRow
			plain
			title={t('goals.form.visible')}
			detail={names ? `${hint}\n${t('goals.form.visibleTo', { names })}` : hint}
			value={fields.visibleToFamily}
			onChange={(visibleToFamily) => onChange({ visibleToFamily })}
		/>
	);
}
