import { json, Router, type Request, type RequestHandler, type Response } from 'express';

import type { Role } from '@/src/domain/family/records';
import {
	CALLS,
	hasBody,
	type Call,
	type CallName,
	type Input,
	type Reply,
} from '@/src/protocol/calls';
import { API_LIMITS } from '@/src/protocol/limits';

import type { Context } from '../context';
import type { Caller } from '../sessions/sessions';
import { networkOf } from './rate-limits';
import { Refusal } from './refusal';

/** Whoever makes a call that needs no session. */
type Visitor = { network: string };

export type Handler<Name extends CallName> = (
	context: Context,
	input: Input<Name>,
	who: (typeof CALLS)[Name] extends { roles: unknown } ? Caller : Visitor
) => Promise<Reply<Name> extends Record<string, never> ? void : Reply<Name>>;

export type Handlers = { [Name in CallName]: Handler<Name> };

/** The member behind a request, if their role is one of `roles`. */
export async function admit(
	context: Context,
	request: Request,
	roles: readonly Role[]
): Promise<Caller> {
	const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
	const caller = await context.authenticate(token);
	if (!roles.includes(caller.role)) {
		throw new Refusal('forbidden', `A ${caller.role} cannot do this.`);
	}
	const { familyId = caller.familyId } = request.params;
	if (familyId !== caller.familyId) throw new Refusal('notFound', 'No such family.');
	await context.rates.spend(request.method === 'GET' ? 'reads' : 'writes', caller.id);
	return caller;
}

/** Runs a body parser from inside a route, so that no body is read before its sender is admitted. */
export function readBody(
	parser: RequestHandler,
	request: Request,
	response: Response
): Promise<object | undefined> {
	return new Promise((resolve, reject) => {
		void parser(request, response, (error: unknown) =>
			error ? reject(error) : resolve(request.body as object | undefined)
		);
	});
}

export function callRoutes(context: Context, handlers: Handlers): Router {
	const router = Router();
	for (const name of Object.keys(CALLS) as CallName[]) {
		const call: Call = CALLS[name];
		const handle = handlers[name] as (...args: [Context, object, object]) => Promise<unknown>;
		const parser = json({ limit: API_LIMITS[name === 'sync' ? 'batchBytes' : 'bodyBytes'] });

		router[call.method](call.path, async (request, response) => {
			response.set('Cache-Control', 'no-store');
			const who = call.roles
				? await admit(context, request, call.roles)
				: { network: networkOf(request.ip) };
			const fields = hasBody(call)
				? await readBody(parser, request, response)
				: request.query;
			const input = call.input.parse({ ...fields, ...request.params });
			response.json((await handle(context, input, who)) ?? {});
		});
	}
	return router;
}
