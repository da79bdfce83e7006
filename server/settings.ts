import { isIP } from 'node:net';
import path from 'node:path';
import { OperatorError } from './operator-error';

export interface Settings {
  port: number;
  host: string;
  /** The embedded database, used when there is no `databaseUrl`. */
  databaseFile: string;
  databaseUrl: string | null;
  /** The origin that people type, when a proxy stands in front. */
  publicUrl: string | null;
  /** The addresses of proxies whose X-Forwarded-* headers are believed. */
  trustProxy: string | false;
  expoRedirectUri: string | null;
  signUp: 'open' | 'invite';
  selfService: boolean;
  logLevel: 'info' | 'warn' | 'error' | 'silent';
  webDir: string;
}

export const SETTINGS_HELP = `
Settings, from the environment:
  PORT               3000
  HOST               127.0.0.1; 0.0.0.0 lets other machines in
  DATA_DIR           ./data, the embedded database's folder
  DATABASE_URL       postgres://…, to use PostgreSQL instead
  PUBLIC_URL         the address that people type, behind a proxy
  TRUST_PROXY        that proxy's IP addresses
  SIGN_UP            open, or invite; invite once others can reach the server
  SELF_SERVICE       on, or off: only the operator grants subscriptions
  LOG_LEVEL          warn, info, error or silent
  EXPO_REDIRECT_URI  one exp:// address that may receive a sign-in
  WEB_DIR            a web app to serve instead of the built-in one`;

type Environment = Record<string, string | undefined>;

// This file runs as server/settings.ts in a clone, and inside dist/server/weekboard.js once bundled.
const BUILT_WEB_APP = path.join(__dirname, __filename.endsWith('.ts') ? '../dist/web' : '../web');

export function readSettings(env: Environment): Settings {
  const text = (name: string): string | null => env[name]?.trim() || null;

  function checked(name: string, expected: string, isValid: (value: string) => boolean): string | null {
    const value = text(name);
    // The value is not echoed: an address can hold a password.
    if (value !== null && !isValid(value)) throw new OperatorError(`${name} must be ${expected}.`);
    return value;
  }

  /** The first choice is the default. */
  function oneOf<Choice extends string>(name: string, ...choices: Choice[]): Choice {
    const find = (value: string): Choice | undefined => choices.find((choice) => choice === value.toLowerCase());
    return find(checked(name, `one of: ${choices.join(', ')}`, (value) => !!find(value)) ?? '') ?? choices[0];
  }

  const publicUrl = checked('PUBLIC_URL', 'an address with no path, such as https://plan.example.com', isOrigin);
  const host = text('HOST') ?? '127.0.0.1';
  const trustProxy = checked('TRUST_PROXY', "the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8", isAddressList);
  const isPrivate = isLoopback(host) && (publicUrl ? isLoopback(new URL(publicUrl).hostname) : !trustProxy);
  return {
    port: Number(checked('PORT', 'a number from 0 to 65535', (port) => /^\d+$/.test(port) && +port < 65_536) ?? 3000),
    host,
    databaseFile: path.resolve(text('DATA_DIR') ?? 'data', 'weekboard.db'),
    databaseUrl: checked('DATABASE_URL', 'a postgres:// address', (url) => /^postgres(ql)?:\/\//.test(url)),
    publicUrl: publicUrl && new URL(publicUrl).origin,
    trustProxy: trustProxy ?? false,
    expoRedirectUri: checked(
      'EXPO_REDIRECT_URI',
      'an exp:// address',
      (uri) => /^exps?:\/\/[!-~]+$/.test(uri) && URL.canParse(uri),
    ),
    signUp: isPrivate ? oneOf('SIGN_UP', 'open', 'invite') : oneOf('SIGN_UP', 'invite', 'open'),
    selfService: oneOf('SELF_SERVICE', 'on', 'off') === 'on',
    logLevel: oneOf('LOG_LEVEL', 'warn', 'info', 'error', 'silent'),
    webDir: path.resolve(text('WEB_DIR') ?? BUILT_WEB_APP),
  };
}

const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|\[?::1]?)$/i.test(host);

function isOrigin(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

function isAddressList(text: string): boolean {
  return text.split(',').every((entry) => {
    const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(entry.trim()) ?? [];
    return isIP(address) !== 0 && +bits >= 1 && +bits <= (isIP(address) === 4 ? 32 : 128);
  });
}
