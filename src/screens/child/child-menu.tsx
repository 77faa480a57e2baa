import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/button';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime } from '@/src/hooks/use-runtime';
import type { Code, Member } from '@/src/protocol/family-view';

import { CodeFigure } from '../family/join-code';
import { useRemoveMember } from '../family/use-remove-member';

export function ChildMenu({ child }: { child: Member }): ReactNode {
	const { t } = useTranslation();
	const { family } = useRuntime();
	const report = useReport();
	const remove = useRemoveMember();
	const sheets = useSheets<'menu' | 'code'>();
	const [code, setCode] = useState<Code>();

	const showSeatCode = async (): Promise<unknown> => {
		const issued = await family.run('issueSeatCode', child.id);
		if (!issued.ok) return report(issued);
		setCode(issued.value);
		return sheets.show('code');
	};

	return (
		<>
			<IconButton
				label={t('common.more')}
				icon={Ellipsis}
				onPress={() => sheets.show('menu')}
			/>
			<MenuSheet
				{...sheets.props('menu')}
				title={child.displayName}
				items={[
					{
						label: t('parent.child.newPhone'),
						detail: t('parent.child.newPhoneDetail'),
						icon: Smartphone,
						onPress: showSeatCode,
					},
					{
						label: t('parent.remove.action'),
						icon: UserMinus,
						destructive: true,
						onPress: () => remove(child),
					},
				]}
			/>
			<Sheet {...sheets.props('code')} title={t('parent.child.newPhone')}>
				<View className="gap-4 px-5 pb-4">
					<Text tone="soft">
						{t('parent.child.newPhoneHow', { name: child.displayName })}
					</Text>
					{code && <CodeFigure {...code} />}
				</View>
			</Sheet>
		</>
	);
}
