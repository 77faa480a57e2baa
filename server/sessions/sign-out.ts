import { eq } from 'drizzle-orm';

import { sessions } from '../db/schema';
import type { Handler } from '../http/calls';
import { room } from '../live/rooms';

export const signOut: Handler<'signOut'> = async ({ db, live }, _input, { tokenHash }) => {
	await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
	live.disconnect(room.session(tokenHash));
};
