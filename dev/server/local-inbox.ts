import { buffer } from 'node:stream/consumers';

import { Router } from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '@/server/mail/mailer';

import { listen } from './listen';
import { escapeHtml, page } from './page';

export const INBOX_PATH = '/dev/mail';

/** An SMTP server that keeps what it is sent, in memory, and delivers nothing. */
export type LocalInbox = {
	smtpUrl: string;
	/** Newest first. */
	mails: Mail[];
	/** Shows the mails as a page, and at `/dev/mail.json` as JSON. */
	routes: Router;
	close(): Promise<void>;
};

function article({ to, subject, text }: Mail): string {
	const linked = escapeHtml(text).replace(/^https?:\S+$/gm, '<a href="$&">$&</a>');
	return `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${linked}</pre></article>`;
}

export async function startLocalInbox(port = 0): Promise<LocalInbox> {
	const mails: Mail[] = [];
	async function keep(stream: NodeJS.ReadableStream): Promise<void> {
		const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
		mails.unshift({ to: to?.map(({ address }) => address).join(', ') ?? '', subject, text });
	}

	const smtp = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData: (stream, _session, done) => void keep(stream).then(() => done(), done),
	});
	// A sender that hangs up is no fault of the inbox's.
	smtp.on('error', () => undefined);

	const routes = Router()
		.get(`${INBOX_PATH}.json`, (_request, response) => void response.json(mails))
		.get(INBOX_PATH, (_request, response) => {
			response.send(
				page('Local inbox', mails.map(article).join('') || '<p>No mail yet.</p>')
			);
		});

	const smtpUrl = `smtp://127.0.0.1:${await listen(smtp.server, port)}`;
	return { smtpUrl, mails, routes, close: () => new Promise((resolve) => smtp.close(resolve)) };
}
