import type { Role } from '@/src/domain/family/records';
import type { Id } from '@/src/domain/ids';

/** The server puts each socket in one room of each kind. A client can't ask for any. */
export const room = {
	family: (familyId: Id): string => `family:${familyId}`,
	role: (familyId: Id, role: Role): string => `${role}:${familyId}`,
	member: (memberId: Id): string => `member:${memberId}`,
	session: (tokenHash: string): string => `session:${tokenHash}`,
};

export function grownUpRooms(familyId: Id): [string, string] {
	return [room.role(familyId, 'parent'), room.role(familyId, 'relative')];
}
