import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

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
	const field = useRef<TextInput>(null);
	const [typed, setTyped] = useState(linked ? formatCode(linked.joinCode) : '');
	const [checking, setChecking] = useState<'link' | 'code' | undefined>(linked && 'link');
	const [trouble, setTrouble] = useState<{ error?: string; problem?: string }>({});

	const lookUp = useSingleFlight(async (code: JoinCode) => {
		const result = await family.run('previewJoin', code);
		if (result.ok) return onFound({ ...result.value, code });
		services.device.feel('error');
		setChecking(undefined);
		// A mangled link is just another code that doesn't work.
		const failure = result.failure === 'invalid' ? 'expired' : result.failure;
		setTrouble({ problem: failureText(t, failure) });
	});

	const followLink = useEffectEvent(() => linked && lookUp(linked));
	useEffect(() => followLink(), []);

	const check = (code: JoinCode): void => {
		services.device.feel('tap');
		setTrouble({});
		setTyped(formatCode(code.joinCode));
		setChecking('code');
		lookUp(code);
	};
	const scan = (text: string): void => {
		const code = readJoinLink(text);
		if (code) return check(code);
		setTrouble({ problem: t('teen.join.foreignCode') });
	};
	const submit = (): void => {
		const code = readTyped(typed);
		if (code) return check(code);
		setTrouble({ error: t('teen.join.badCode') });
		field.current?.focus();
	};

	return (
		<JoinStep
			title={t('teen.join.detail')}
			intro={t('teen.join.where')}
			busy={checking !== undefined}
			problem={trouble.problem}
			onNext={submit}
		>
			<View className="grow gap-5 px-5">
				{checking === 'link' ? (
					<Loading label={t('common.loading')} />
				) : (
					<>
						<CameraPanel onScan={scan} />
						<TextField
							label={t('teen.join.code')}
							icon={Keyboard}
							value={typed}
							onChange={(text) => {
								setTyped(text);
								setTrouble({});
							}}
							ref={field}
							error={trouble.error}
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
