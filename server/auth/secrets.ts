import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** How a secret is stored, and also PKCE's S256. 256 random bits need no salt or slow hash. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
