const CODE_PATTERNS = [
  /^curbnote:\/\/invite\/([a-z\d]{4})([a-z\d]{4})\b/i,
  /\/invite#([a-z\d]{4})([a-z\d]{4})\b/i,
  /^\s*([a-z\d]{4})[\s-]*([a-z\d]{4})\s*$/i,
  /\bcode:? ([A-Z\d]{4}) ?([A-Z\d]{4})\b/,
];

/** Finds the code in an app link, a shared link, an invite's whole text or a typed code. */
export function findInviteCode(text: string): string | null {
  const match = CODE_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? `${match[1]}${match[2]}`.toUpperCase() : null;
}

/** "K7QM 4XRD" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
