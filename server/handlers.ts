import { deleteFamily, removeMember, rename } from './families/members';
import { createFamily } from './families/parents';
import { readFamily } from './families/view';
import type { Handlers } from './http/calls';
import { issueSeatCode, renewCode } from './joining/codes';
import { invite, renewInvitation, revokeInvitation } from './joining/invitations';
import { joinAsParent, joinAsRelative, previewInvitation } from './joining/join-adult';
import { join, previewJoin } from './joining/join-child';
import { pledge } from './pledges/pledges';
import { setPocketMoney } from './pocket-money/rules';
import { signOut } from './sessions/sign-out';
import { deleteShared } from './sharing/delete-shared';
import { readShared } from './sharing/read-shared';
import { sync } from './sharing/sync';
import { beginSignIn } from './sign-in/identity';

/** What answers each call in `src/protocol/calls.ts`. */
export const handlers: Handlers = {
	beginSignIn,
	signOut,
	createFamily,
	readFamily,
	deleteFamily,
	rename,
	removeMember,
	renewCode,
	issueSeatCode,
	previewJoin,
	join,
	invite,
	renewInvitation,
	revokeInvitation,
	previewInvitation,
	joinAsRelative,
	joinAsParent,
	sync,
	readShared,
	deleteShared,
	setPocketMoney,
	pledge,
};
