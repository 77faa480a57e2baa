import type { Membership } from '@/src/domain/family/records';
import type { Id } from '@/src/domain/ids';
import type { Seat } from '@/src/protocol/calls';
import type { KeyValueStore } from '@/src/services/key-value';

export type RelativeSeat = Seat & { link: string };

/** `profileId` is that of the notebook that took the seat. */
type HeldSeat = Membership & { profileId?: Id };

/** What the device's secure storage holds. None of it is in the notebook, or in any backup. */
type Keyring = {
	/** The notebook's own seat. It outlasts the notebook's files, and on iOS the app itself. */
	seat: Seat & HeldSeat;
	relativeSeats: RelativeSeat[];
	/** The tokens of seats that were left, kept until the server has deleted them. */
	departures: string[];
	/** Kept from a child's first attempt to join until one succeeds. */
	deviceId: Id;
};

const keyFor = (name: keyof Keyring): string => `family.v1.${name}`;

export async function readSecret<Name extends keyof Keyring>(
	secrets: KeyValueStore,
	name: Name
): Promise<Keyring[Name] | undefined> {
	const text = await secrets.get(keyFor(name));
	return text === undefined ? undefined : (JSON.parse(text) as Keyring[Name]);
}

export function writeSecret<Name extends keyof Keyring>(
	secrets: KeyValueStore,
	name: Name,
	value: Keyring[Name] | undefined
): Promise<void> {
	return value === undefined
		? secrets.remove(keyFor(name))
		: secrets.set(keyFor(name), JSON.stringify(value));
}

/** For those who go on without it: secure storage that fails must not lock anyone out of a notebook. */
export function heldSeat(secrets: KeyValueStore): Promise<HeldSeat | undefined> {
	return readSecret(secrets, 'seat').catch(() => undefined);
}
