import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/src/components/ui/button';
import { Disc } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { useAnnouncement } from '@/src/components/ui/use-announcement';
import { useServices } from '@/src/hooks/use-runtime';
import type { CameraProblem, Scanner } from '@/src/services/scanner';

const CORNERS =
	'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

/** The camera, or why there is none. It reports each code once, however long that stays in view. */
export function CameraPanel({ onScan }: { onScan: (text: string) => void }): ReactNode {
	const { scanner } = useServices();
	const [camera, setCamera] = useState<Awaited<ReturnType<Scanner['load']>>>();
	const [problem, setProblem] = useState<CameraProblem>();
	const seen = useRef(new Set<string>());

	useEffect(() => {
		if (!problem) scanner.load().then(setCamera, () => setProblem('unavailable'));
	}, [scanner, problem]);

	const read = (text: string): void => {
		if (seen.current.has(text)) return;
		seen.current.add(text);
		onScan(text);
	};

	if (problem) return <NoCamera problem={problem} onRetry={() => setProblem(undefined)} />;
	return (
		<View
			aria-hidden
			className="max-h-88 min-h-44 grow items-center justify-center overflow-hidden rounded-card bg-black"
		>
			{camera && <camera.Viewfinder onRead={read} onProblem={setProblem} />}
			<View className="absolute size-2/3">
				<Svg width="100%" height="100%" viewBox="0 0 100 100">
					<Path
						d={CORNERS}
						fill="none"
						stroke="white"
						strokeWidth={2}
						strokeLinecap="round"
					/>
				</Svg>
			</View>
		</View>
	);
}

function NoCamera({
	problem,
	onRetry,
}: {
	problem: CameraProblem;
	onRetry: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const { scanner, lifecycle } = useServices();
	const refused = problem === 'refused';
	const message = t(refused ? 'teen.join.cameraRefused' : 'teen.join.cameraUnavailable');
	useAnnouncement(message);

	// Not on every return: Android's permission dialog ends with one too, and would be shown again.
	const [inSettings, setInSettings] = useState(false);
	useEffect(
		() => (inSettings ? lifecycle.onForeground(onRetry) : undefined),
		[inSettings, lifecycle, onRetry]
	);
	const openSettings = (): void => {
		setInSettings(true);
		scanner.openSettings?.().catch(onRetry);
	};

	return (
		<View className="items-center gap-1 rounded-card bg-band px-5 pb-3 pt-6">
			<Disc glyph={CameraOff} tone="soft" size={56} />
			<Text role="alert" weight="medium" align="center" className="mt-2 max-w-full">
				{message}
			</Text>
			{refused && !scanner.openSettings && (
				<Text variant="small" tone="soft" align="center" className="max-w-full">
					{t('teen.join.browserSettings')}
				</Text>
			)}
			{refused && scanner.openSettings ? (
				<Button kind="quiet" label={t('teen.join.openSettings')} onPress={openSettings} />
			) : (
				<Button kind="quiet" label={t('common.tryAgain')} onPress={onRetry} />
			)}
		</View>
	);
}
