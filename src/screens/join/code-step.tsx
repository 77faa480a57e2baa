import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { failureText } from '@/src/components/family/failure-text';
import { TextField } from '@/src/components/fields/text-field';
import { Loading } from '@/src/components/ui/states';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { Reply } from '@/src/protocol/calls';
import {
	CODE_LENGTH,
	formatCode,
	normaliseCode,
	readJoinLink,
	type JoinCode,
} from '@/src/protocol/links';

import { CameraPanel } from './camera-panel';
import { JoinStep } from './join-step';

export type FoundFamily = Reply<'previewJoin'> & { code: JoinCode };

type Props = {
	/** From the link that opened the app. The camera is asked for only if this code fails. */
	linked?: JoinCode;
	onFound: (family: FoundFamily) => void;
};

/** A whole link may have been pasted. */
function readTyped(text: string): JoinCode | undefined {
	const joinCode = normaliseCode(text);
	return joinCode.length === CODE_LENGTH ? { joinCode } : readJoinLink(text.trim());
}

export function CodeStep({ linked, onFound }: Props): ReactNode {
	const { t } = useTranslation();
	const { family, services } = useRuntime();
	const [typed, setTyped] = useState(linked ? formatCode(linked.joinCode) : '');
	const [checking, setChecking] = useState<'link' | 'code' | undefined>(linked && 'link');
	const [error, setError] = useState<string>();

	const lookUp = useSingleFlight(async (code: JoinCode) => {
		const result = await family.run('previewJoin', code);
		if (result.ok) return onFound({ ...result.value, code });
		services.device.feel('error');
		setChecking(undefined);
		setError(failureText(t, result.failure === 'invalid' ? 'expired' : result.failure));
	});

	const followLink = useEffectEvent(() => linked && lookUp(linked));
	useEffect(() => followLink(), []);

	const check = (code: JoinCode | undefined, unreadable: string): void => {
		setError(code ? undefined : unreadable);
		if (!code) return;
		services.device.feel('tap');
		setTyped(formatCode(code.joinCode));
		setChecking('code');
		lookUp(code);
	};
	const submit = (): void => check(readTyped(typed), t('teen.join.badCode'));

	return (
		<JoinStep
			title={t('teen.join.detail')}
			intro={t('teen.join.where')}
			busy={checking !== undefined}
			onNext={submit}
		>
			<View className="grow gap-5 px-5">
				{checking === 'link' ? (
					<Loading label={t('common.loading')} />
				) : (
					<>
						<CameraPanel
							onScan={(text) => check(readJoinLink(text), t('teen.join.foreignCode'))}
						/>
						<TextField
							label={t('teen.join.code')}
							icon={Keyboard}
							value={typed}
							onChange={(text) => {
								setTyped(text);
								setError(undefined);
							}}
							error={error}
							autoCapitalize="characters"
							autoComplete="off"
							autoCorrect={false}
							keyboardType="ascii-capable"
							enterKeyHint="go"
							onSubmitEditing={submit}
						/>
					</>
				)}
			</View>
		</JoinStep>
	);
}
