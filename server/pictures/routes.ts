import { eq } from 'drizzle-orm';
import { Router } from 'express';
import multer, { MulterError } from 'multer';
import sharp from 'sharp';
import * as z from 'zod';

import { roleSchema } from '@/src/domain/family/records';
import { field } from '@/src/domain/fields';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { pictures } from '../db/schema';
import { writeFamily } from '../families/family-lock';
import { requireChild } from '../families/roster';
import { admit, readBody } from '../http/calls';
import { Refusal } from '../http/refusal';
import { grownUpRooms } from '../live/rooms';
import type { Caller } from '../sessions/sessions';
import { goalsKnownTo } from '../sharing/goals';
import { isPicture, type PictureKey } from './pictures';

const LONGEST_SIDE = 1_024;
const keySchema = z.object({ childId: field.id, photoId: field.id });

// Uploads reach only the three decoders that phones and browsers need.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
	operation: [
		'VipsForeignLoadJpegBuffer',
		'VipsForeignLoadPngBuffer',
		'VipsForeignLoadWebpBuffer',
	],
});
sharp.cache(false);

/** Only the pixels survive: sharp writes no location or other metadata unless it is asked to. */
async function reencode(upload: Buffer): Promise<Buffer> {
	try {
		return await sharp(upload, { limitInputPixels: API_LIMITS.picturePixels, autoOrient: true })
			.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
			.flatten({ background: 'white' })
			.jpeg()
			.toBuffer();
	} catch {
		const megapixels = API_LIMITS.picturePixels / 1e6;
		throw new Refusal('invalid', `Send a JPEG, PNG or WebP of up to ${megapixels} megapixels.`);
	}
}

async function requireShown(db: Database, caller: Caller, key: PictureKey): Promise<void> {
	const goals = await goalsKnownTo(db, caller.role, [
		await requireChild(db, caller, key.childId),
	]);
	if (!goals.some(({ photoId }) => photoId === key.photoId)) {
		throw new Refusal('notFound', 'No visible goal has this picture.');
	}
}

function refuseForm(error: unknown): never {
	throw error instanceof MulterError ? error : new Refusal('invalid', 'The form is malformed.');
}

export function pictureRoutes(context: Context): Router {
	const { db, rates, live, publicUrl } = context;
	const limits = { fileSize: API_LIMITS.pictureBytes, files: 1, fields: 1, fieldSize: 64 };
	const form = multer({ limits }).single('picture');

	return Router()
		.post('/media', async (request, response) => {
			const caller = await admit(context, request, ['child']);
			await rates.spend('pictures', caller.id);
			const fields = await readBody(form, request, response).catch(refuseForm);
			const key = keySchema.parse({ ...fields, childId: caller.id });
			if (!request.file) throw new Refusal('invalid', 'picture: a file is required');
			const jpeg = await reencode(request.file.buffer);

			await writeFamily(db, caller, async (tx) => {
				await requireShown(tx, caller, key);
				await tx
					.insert(pictures)
					.values({ ...key, jpeg })
					.onConflictDoNothing();
				const most = API_LIMITS.picturesPerChild;
				if ((await tx.$count(pictures, eq(pictures.childId, caller.id))) > most) {
					throw new Refusal(
						'limitReached',
						`A child can share at most ${most} pictures.`
					);
				}
			});
			live.changed(...grownUpRooms(caller.familyId));
			response.json({ url: `${publicUrl}/media/${key.childId}/${key.photoId}` });
		})
		.get('/media/:childId/:photoId', async (request, response) => {
			const caller = await admit(context, request, roleSchema.options);
			const key = keySchema.parse(request.params);
			await requireShown(db, caller, key);
			const [picture] = await db.select().from(pictures).where(isPicture(key));
			if (!picture) throw new Refusal('notFound', 'The picture has not been uploaded yet.');
			response.set('Cache-Control', 'no-store').type('jpeg').send(picture.jpeg);
		});
}
