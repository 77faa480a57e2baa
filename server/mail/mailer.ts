import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { send(mail: Mail): Promise<void> };

/** A parent may be waiting to hear whether a link went out. */
const TIMEOUT_MS = 5_000;

export function smtpMailer(url: string, address: string): Mailer {
	const transport = createTransport({
		url,
		connectionTimeout: TIMEOUT_MS,
		greetingTimeout: TIMEOUT_MS,
		socketTimeout: TIMEOUT_MS,
	});
	return {
		async send(mail) {
			await transport.sendMail({ ...mail, from: { name: 'Kelumo', address } });
		},
	};
}
