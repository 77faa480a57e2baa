import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/src/components/fields/field';
import { TextField, type TextBoxProps } from '@/src/components/fields/text-field';
import { IconButton } from '@/src/components/ui/button';

export function PasswordField(props: FieldProps & TextBoxProps): ReactNode {
	const { t } = useTranslation();
	const [shown, setShown] = useState(false);
	return (
		<TextField
			secureTextEntry={!shown}
			autoCapitalize="none"
			autoCorrect={false}
			spellCheck={false}
			trailing={
				<IconButton
					label={t(shown ? 'backup.password.hide' : 'backup.password.show')}
					icon={shown ? EyeOff : Eye}
					tone="soft"
					onPress={() => setShown(!shown)}
				/>
			}
			{...props}
		/>
	);
}
