import type { FamilyView, Member } from '@/src/protocol/family-view';

export type Child = Member & FamilyView['children'][number];

/** In order of joining. */
export function childrenIn({ members, children }: FamilyView): Child[] {
	return members.flatMap((member) =>
		children.filter(({ id }) => id === member.id).map((child) => ({ ...member, ...child }))
	);
}
