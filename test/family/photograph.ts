import sharp from 'sharp';

/** A JPEG as a camera saves one, with where it was taken. */
export function photograph(width = 40): Promise<Buffer> {
	return sharp({ create: { width, height: width / 2, channels: 3, background: 'teal' } })
		.withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
		.jpeg()
		.toBuffer();
}
