import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/src/components/ui/button';
import { Disc } from '@/src/components/ui/icon';
import { Card } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { Touchable } from '@/src/components/ui/touchable';
import { useNow } from '@/src/hooks/use-now';
import { useReport } from '@/src/hooks/use-report';
import { useRuntime } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import { useFormats } from '@/src/i18n/formats-context';
import type { Code } from '@/src/protocol/family-view';
import { formatCode } from '@/src/protocol/links';
import { PALETTES } from '@/src/theme/colours';

const MINUTE_MS = 60_000;

/** To scan and to type. It is dark on light in either look, with the margin that a scanner needs. */
export function CodeFigure({ code, link }: Code): ReactNode {
	const { t } = useTranslation();
	const { ink, canvas } = PALETTES.light;
	return (
		<View className="items-center gap-1">
			<View
				accessible
				role="img"
				aria-label={t('parent.code.picture')}
				className="rounded-field p-3.5"
				style={{ backgroundColor: canvas }}
			>
				<QRCode value={link} size={148} ecl="L" color={ink} backgroundColor={canvas} />
			</View>
			<Text
				testID="join-code"
				selectable
				variant="key"
				weight="bold"
				align="center"
				style={{ letterSpacing: 2, writingDirection: 'ltr' }}
			>
				{formatCode(code)}
			</Text>
		</View>
	);
}

export function JoinCodeCard({ code }: { code: Code | null }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { family } = useRuntime();
	const report = useReport();
	const now = useNow();
	const renew = useSingleFlight(async () => report(await family.run('renewCode')));
	const minutes = code ? Math.floor((Date.parse(code.expiresAt) - now) / MINUTE_MS) : 0;

	if (!code || minutes <= 0) {
		return (
			<Card className="items-center gap-3">
				<Disc glyph={TimerOff} tone="soft" size={52} />
				<Text tone="soft" align="center">
					{t('parent.code.none')}
				</Text>
				<Button label={t('parent.code.renew')} onPress={renew} className="self-stretch" />
			</Card>
		);
	}
	return (
		<View className="items-center rounded-card border border-line px-4 pt-3.5">
			<Text role="heading" aria-level={2} weight="semibold" align="center" className="mb-1">
				{t('parent.code.scan')}
			</Text>
			<CodeFigure {...code} />
			<View className="-mt-1 max-w-full flex-row flex-wrap items-center justify-center gap-x-1">
				<Text variant="caption" tone="soft" align="center" className="shrink">
					{minutes < 60
						? t('parent.code.minutesLeft', { minutes: formats.number(minutes) })
						: t('parent.code.hoursLeft', {
								hours: formats.number(Math.floor(minutes / 60)),
							})}
					{' ·'}
				</Text>
				<Touchable className="min-h-11 justify-center" onPress={renew}>
					<Text variant="caption" weight="medium" tone="brand">
						{t('parent.code.renew')}
					</Text>
				</Touchable>
			</View>
		</View>
	);
}
