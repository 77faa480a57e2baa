/** Local notifications. Nothing is pushed from a server. */
type Notifier = {
	/** Takes the place of an earlier one with the same id. The date must be in the future. */
	schedule(id: string, date: Date, text: string): Promise<void>;
	/** An id that isn't scheduled is not an error. */
	cancel(id: string): Promise<void>;
};

export type NotificationPermission = {
	granted(): Promise<boolean>;
	/** Asks, if the system still lets the app ask, and resolves to whether it may notify. */
	request(): Promise<boolean>;
	/** Where a refusal can be taken back. */
	openSettings(): Promise<void>;
};

export type Notifications = { notifier: Notifier; permission: NotificationPermission };
