/** Mounted once in the navigator, signed in or not. */
export function useInviteLinks(): void {}
