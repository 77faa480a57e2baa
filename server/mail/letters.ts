import { eq } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import type { Id } from '@/src/domain/ids';
import { closestLanguage } from '@/src/i18n/languages';
import { createTranslator } from '@/src/i18n/translator';
import type { Code, Invitation } from '@/src/protocol/family-view';
import { formatCode } from '@/src/protocol/links';

import type { Context } from '../context';
import { members, parents } from '../db/schema';
import { hashToken } from '../sessions/tokens';

type Letter = (t: TFunction, parentName: string) => { subject: string; paragraphs: string[] };

export function codeLetter({ code, link }: Code, childName?: string): Letter {
	return (t) => ({
		subject: t('mail.code.subject'),
		paragraphs: [
			childName ? t('mail.code.newPhone', { name: childName }) : t('mail.code.join'),
			formatCode(code),
			link,
			t('mail.code.expiry'),
		],
	});
}

export function invitationLetter(role: Invitation['role'], link: string): Letter {
	return (t, name) => ({
		subject: t('mail.invitation.subject', { name }),
		paragraphs: [t(`mail.invitation.${role}`, { name }), link, t('mail.invitation.expiry')],
	});
}

/** Sends a letter for a parent, to themselves unless it says `to` whom. It never throws. */
export async function post(
	{ db, mailer, rates, log }: Context,
	{ parentId, language, to }: { parentId: Id; language: string; to?: string },
	letter: Letter
): Promise<boolean> {
	try {
		const [sender] = await db
			.select()
			.from(parents)
			.innerJoin(members, eq(members.id, parents.id))
			.where(eq(parents.id, parentId));
		const address = to ?? sender?.parents.email;
		if (!sender || !address) return false;

		// Counted by account, so that deleting the family and starting another buys nothing.
		await rates.spend(
			'mails',
			hashToken(`${sender.parents.provider}:${sender.parents.subject}`)
		);
		const { t } = await createTranslator(closestLanguage(language));
		const { subject, paragraphs } = letter(t, sender.members.displayName);
		await mailer.send({ to: address, subject, text: paragraphs.join('\n\n') });
		return true;
	} catch (error) {
		// A mail server's own words may quote the address.
		const { code, responseCode, reason } = error as Record<string, unknown>;
		log.warn({ code, responseCode, reason }, 'A mail was not sent');
		return false;
	}
}
