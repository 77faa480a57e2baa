import fc from 'fast-check';
import { expect, it } from 'vitest';

import { inScope, narrowest, scopeFor } from '../scope';

const day = fc.constantFrom('2027-01-07', '2027-01-08', '2027-01-09');
const stamp = fc.nat(3);
const scope = fc
	.tuple(fc.constantFrom('none', 'fromJoin', 'all'), fc.record({ today: day, stamp }))
	.map(([history, moment]) => scopeFor(history, moment));

it('lets through the narrower of two scopes exactly what both allow, so a restore widens nothing', () => {
	fc.assert(
		fc.property(scope, scope, fc.record({ date: day, createdAt: stamp }), (a, b, record) => {
			expect(inScope(record, narrowest(a, b))).toBe(inScope(record, a) && inScope(record, b));
		}),
		{ numRuns: 1_000 }
	);
});
