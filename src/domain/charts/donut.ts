import { arc, pie, type PieArcDatum } from 'd3-shape';

/** The hole's share of the donut's width. */
export const DONUT_HOLE = 0.68;
const GAP_RADIANS = 0.03;
/** Slivers are widened until they can be seen, but together by no more than a tenth of the ring. */
const SLIVER = { each: 0.015, together: 0.1 };
const TURN = 2 * Math.PI;

type Part = { share: number };

function anglesOf<Slice extends Part>(slices: readonly Slice[]): PieArcDatum<Slice>[] {
	const least = Math.min(SLIVER.each, SLIVER.together / slices.length);
	return pie<Slice>()
		.sort(null)
		.padAngle(slices.length > 1 ? Math.min(GAP_RADIANS, 0.5 / slices.length) : 0)
		.value(({ share }) => Math.max(share, least))([...slices]);
}

/** An SVG path for each slice, clockwise from the top, around the origin. */
export function donutPaths<Slice extends Part>(
	slices: readonly Slice[],
	radius: number
): { slice: Slice; path: string }[] {
	const ring = { innerRadius: radius * DONUT_HOLE, outerRadius: radius };
	return anglesOf(slices).map((angles) => ({
		slice: angles.data,
		path: arc()({ ...angles, ...ring }) ?? '',
	}));
}

/** The slice under a finger, measured from the centre in radii. A near miss counts. */
export function sliceAt<Slice extends Part>(
	slices: readonly Slice[],
	x: number,
	y: number
): Slice | undefined {
	const distance = Math.hypot(x, y);
	if (distance < 0.5 || distance > 1.15) return undefined;
	const angle = (Math.atan2(x, -y) + TURN) % TURN;
	return anglesOf(slices).find(({ endAngle }) => angle <= endAngle)?.data;
}
