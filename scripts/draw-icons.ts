// Draws the app icon and splash pictures: a K inside a goal's progress ring.
import sharp from 'sharp';

import { PALETTES } from '@/src/theme/colours';

const { light, dark } = PALETTES;

function drawing(ink: string, scale: number, ground = 'none'): Buffer {
	return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
		<rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
		<g transform="scale(${scale})" fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">
			<circle r="460" stroke-width="84" opacity="0.28"/>
			<path d="M0 -460A460 460 0 1 1 -452 86" stroke-width="84"/>
			<path d="M-128 -200V200M140 -200L-128 66M-12 -44L156 200" stroke-width="104"/>
		</g>
	</svg>`);
}

const icon = drawing(light.canvas, 0.72, light.brand);

const PICTURES: [path: string, size: number, Buffer][] = [
	['assets/icon.png', 1024, icon],
	// Android may crop all but the middle 61% of an adaptive icon.
	['assets/icon-foreground.png', 1024, drawing(light.canvas, 0.5)],
	['assets/splash-light.png', 640, drawing(light.brand, 1)],
	['assets/splash-dark.png', 640, drawing(dark.brand, 1)],
	['assets/notification.png', 96, drawing('#FFFFFF', 0.92)],
	['public/icon-192.png', 192, icon],
	['public/icon-512.png', 512, icon],
];

for (const [path, size, svg] of PICTURES)
	void sharp(svg).resize(size).png({ palette: true }).toFile(path);
