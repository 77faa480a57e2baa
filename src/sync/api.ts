import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import type { Id } from '@/src/domain/ids';
import {
	CALLS,
	hasBody,
	type Call,
	type CallName,
	type Input,
	type Reply,
} from '@/src/protocol/calls';
import { REFUSALS, type RefusalReason } from '@/src/protocol/refusals';

import { FamilyError } from './failure';

const TIMEOUT_MS = 15_000;
/** For the requests that can carry a megabyte. */
const LONG_TIMEOUT_MS = 45_000;

const refusalSchema = z.object({
	error: z.enum(Object.keys(REFUSALS) as RefusalReason[]),
	lastBatchId: z.string().optional(),
});

/** A request for a picture gets its refusal as bytes too. */
function asJson(body: unknown): unknown {
	if (!(body instanceof ArrayBuffer || body instanceof Uint8Array)) return body;
	try {
		return JSON.parse(new TextDecoder().decode(body));
	} catch {
		return undefined;
	}
}

/** Only the server's own words count as a refusal: a captive portal's 401 signs nobody out. */
function asFamilyError(error: unknown): unknown {
	if (!isAxiosError(error)) return error;
	const refusal = refusalSchema.safeParse(asJson(error.response?.data)).data;
	if (refusal && refusal.error !== 'busy')
		return new FamilyError(refusal.error, refusal.lastBatchId);
	return new FamilyError(error.response ? 'serverFault' : 'offline');
}

/** The family server, as one session or as nobody. Every failure is a `FamilyError`. */
export class Api {
	private readonly http: AxiosInstance;

	constructor(baseURL: string, token?: string) {
		const headers = token ? { Authorization: `Bearer ${token}` } : {};
		this.http = create({ baseURL, headers, timeout: LONG_TIMEOUT_MS });
	}

	async call<Name extends CallName>(name: Name, input: Input<Name>): Promise<Reply<Name>> {
		const call: Call = CALLS[name];
		const fields = new Map<string, unknown>(Object.entries(input));
		const url = call.path.replace(/:(\w+)/g, (_match, key: string) => {
			const value = String(fields.get(key));
			fields.delete(key);
			return encodeURIComponent(value);
		});
		const body = await this.request({
			url,
			method: call.method,
			[hasBody(call) ? 'data' : 'params']: Object.fromEntries(fields),
			timeout: name === 'sync' || name === 'readShared' ? LONG_TIMEOUT_MS : TIMEOUT_MS,
		});
		const { data: reply } = call.reply.safeParse(body);
		if (!reply) throw new FamilyError('serverFault');
		return reply as Reply<Name>;
	}

	async uploadPicture(photoId: Id, picture: Blob): Promise<void> {
		const data = new FormData();
		data.append('photoId', photoId);
		data.append('picture', picture);
		const headers = { 'Content-Type': 'multipart/form-data' };
		await this.request({ method: 'post', url: '/media', data, headers });
	}

	async downloadPicture(childId: Id, photoId: Id): Promise<Uint8Array> {
		const url = `/media/${childId}/${photoId}`;
		return new Uint8Array(
			await this.request<ArrayBuffer>({ url, responseType: 'arraybuffer' })
		);
	}

	private async request<Body>(config: AxiosRequestConfig): Promise<Body> {
		try {
			return (await this.http.request<Body>(config)).data;
		} catch (error) {
			throw asFamilyError(error);
		}
	}
}
