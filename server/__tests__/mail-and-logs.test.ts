import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import german from '@/src/i18n/locales/de.json';
import { formatCode } from '@/src/protocol/links';
import { entryChange, newChild, newParent } from '@/test/family/callers';
import { setUpWorld } from '@/test/family/world';

import { RATES } from '../http/rate-limits';

describe('with a mail server', () => {
	const world = setUpWorld();
	const mailTo = (address: string) => world.server.inbox.mails.filter(({ to }) => to === address);

	it('mails each new code to the parent, and a link to the relative', async () => {
		const parent = await newParent(world.server, 'Alex');
		const { code } = await parent.renewCode();
		const displayName = 'Zoë <b> $t(mail.code.subject)';
		await parent.api.call('rename', { displayName });
		const { link, mailed } = await parent.invite('relative', 'grandma@example.com');

		expect(mailed).toBe(true);
		expect(mailTo('grandma@example.com')).toMatchObject([
			{ subject: expect.stringContaining(displayName), text: expect.stringContaining(link) },
		]);
		const texts = () =>
			mailTo('alex@example.com')
				.map(({ text }) => text)
				.join();
		for (const sent of [parent.code, code]) {
			await expect.poll(texts).toContain(formatCode(sent));
		}
	});

	it('writes in the parent’s language, or the closest that Kelumo has', async () => {
		const { api, familyId } = await newParent(world.server, 'Kim');
		const email = 'oma@example.com';
		await api.call('invite', { familyId, role: 'relative', email, language: 'de-AT' });
		expect(mailTo(email)).toMatchObject([
			{ subject: german.mail.invitation.subject.replace('{{name}}', 'Kim') },
		]);
	});

	it('limits an account’s mail, also across new families, and still gives the link', async () => {
		const account = randomUUID();
		const first = await newParent(world.server, account);
		await Promise.all(
			Array.from({ length: RATES.mails.points }, () =>
				first.invite('relative', 'flooded@example.com')
			)
		);
		await first.api.call('deleteFamily', { familyId: first.familyId });

		const issued = await (
			await newParent(world.server, account)
		).invite('relative', 'flooded@example.com');
		expect(issued).toMatchObject({ mailed: false, link: expect.stringContaining('/r/') });
		expect(mailTo('flooded@example.com').length).toBeLessThanOrEqual(RATES.mails.points);
	});
});

describe('when things fail', () => {
	const world = setUpWorld({
		mailer: { send: ({ to }) => Promise.reject(new Error(`550 ${to}`)) },
	});

	it('gives codes and links without mail, and logs no token, code, address or note', async () => {
		const { server } = world;
		const parent = await newParent(server);
		const { token, mailed } = await parent.invite('relative', 'grandma@example.com');
		const child = await newChild(server, parent.code);
		await fetch(`${server.url}/r/${token}`);
		await fetch(`${server.url}/join?code=${parent.code}`);
		await server.query('alter table shared_records add constraint broken check (false)');
		await expect(child.send(entryChange({ note: 'A PRIVATE NOTE' }))).rejects.toThrow(
			'serverFault'
		);

		const logs = server.logs.join();
		expect(mailed).toBe(false);
		expect(logs).toMatch(/A mail was not sent[^]*violates check constraint/);
		for (const secret of [
			parent.token,
			child.token,
			token,
			parent.code,
			'@example.com',
			'A PRIVATE NOTE',
		]) {
			expect(logs).not.toContain(secret);
		}
	});
});
