// A phone has no page to reload and no history but the router's. See the web twin.

export function watchHistory(): void {}

export function usePageGuard(_unsaved: boolean): void {}
