import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { CategoryDisc } from '@/src/components/categories/category-disc';
import { ColourPicker } from '@/src/components/categories/colour-picker';
import { AmountField } from '@/src/components/fields/amount-field';
import { Field } from '@/src/components/fields/field';
import { TextField } from '@/src/components/fields/text-field';
import { IconPicker } from '@/src/components/icon-picker';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Disc, Icon } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Screen } from '@/src/components/ui/screen';
import { Segmented } from '@/src/components/ui/segmented';
import { Notice } from '@/src/components/ui/states';
import { Touchable } from '@/src/components/ui/touchable';
import { useSheets } from '@/src/components/ui/use-sheets';
import { isPermanent, saveCategory, setCategoryArchived } from '@/src/domain/categories';
import { CATEGORY_KINDS } from '@/src/domain/category-edits';
import { sequence, type Action } from '@/src/domain/notebook/action';
import type { Category } from '@/src/domain/records';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useSave } from '@/src/hooks/use-save';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import { categoryColour } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

import { DeleteCategory } from './delete-category';
import { useCategoryFields } from './use-category-fields';

type Props = { stored?: Category; entryKind?: Category['kind'] };

export function CategoryForm({ stored, entryKind }: Props): ReactNode {
	const { t } = useTranslation();
	const { scheme } = useLook();
	const save = useSave();
	const sheets = useSheets<'icon'>();
	const nameBox = useRef<TextInput>(null);
	const form = useCategoryFields(stored, entryKind ?? 'spend', nameBox);
	const { fields, onChange, errors } = form;
	const leave = useLeaveGuard(form.edited);
	const permanent = stored !== undefined && isPermanent(stored);

	const submit = useSingleFlight(async (done: string, ...further: Action[]) => {
		const draft = form.require();
		// Back on the entry's form the new category shows as chosen, and a toast would cover the keypad.
		const options = entryKind ? undefined : { done };
		if (draft && (await save(sequence(saveCategory(draft), ...further), options))) leave();
	});

	return (
		<Screen
			refusals={form.refusals}
			header={
				<BackHeader title={t(stored ? 'categories.edit' : 'common.newCategory')}>
					{stored && !permanent && (
						<DeleteCategory category={stored} onDeleted={() => leave()} />
					)}
				</BackHeader>
			}
			footer={<Button label={t('common.save')} onPress={() => submit(t('common.saved'))} />}
			className="gap-5 px-5"
		>
			<Touchable
				aria-label={t('categories.changeIcon')}
				onPress={() => sheets.show('icon')}
				className="mt-2 self-center"
			>
				<CategoryDisc category={fields} size={88} />
				<View className="absolute -bottom-1 -end-1 size-9 items-center justify-center rounded-full border-[3px] border-canvas bg-ink">
					<Icon glyph={Pencil} tone="canvas" size={15} />
				</View>
			</Touchable>
			<TextField
				ref={nameBox}
				label={t('common.name')}
				value={fields.name}
				error={errors.name}
				autoComplete="off"
				enterKeyHint="done"
				onChange={(name) => onChange({ name })}
			/>
			<ColourPicker value={fields.colour} onChange={(colour) => onChange({ colour })} />
			{!permanent && (
				<Field label={t('categories.usedFor')}>
					<Segmented
						label={t('categories.usedFor')}
						options={CATEGORY_KINDS.map((value) => ({
							value,
							label: t(`categories.kinds.${value}`),
						}))}
						value={fields.kind}
						onChange={(kind) => onChange({ kind })}
					/>
				</Field>
			)}
			{fields.kind !== 'income' && (
				<AmountField
					label={t('categories.limit')}
					placeholder={t('categories.noLimit')}
					hint={t('categories.limitHint')}
					value={fields.limit}
					error={errors.limit}
					onChange={(limit) => onChange({ limit })}
				/>
			)}
			{permanent && <Notice text={t('categories.permanent')} />}
			{stored && !permanent && (
				<Row
					plain
					title={t(stored.archived ? 'categories.restore' : 'categories.archive')}
					detail={t(
						stored.archived ? 'categories.restoreHint' : 'categories.archiveHint'
					)}
					leading={
						<Disc
							glyph={stored.archived ? ArchiveRestore : Archive}
							tone="soft"
							size={40}
						/>
					}
					onPress={() =>
						submit(
							t(stored.archived ? 'categories.restored' : 'categories.archived'),
							setCategoryArchived(stored.id, !stored.archived)
						)
					}
				/>
			)}
			<IconPicker
				{...sheets.props('icon')}
				value={fields.icon}
				colour={categoryColour(fields.colour, scheme)}
				onChoose={(icon) => onChange({ icon })}
			/>
		</Screen>
	);
}
