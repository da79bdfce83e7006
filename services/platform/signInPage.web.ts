import {
  credentialsInReturn,
  newAuthRequest,
  type PageAnswer,
  type PageOptions,
  pageUrlOf,
  type Visit,
} from './authRequest';
import { askedLink, askForLink } from './links';

const CALLBACK_PATH = '/app/callback';
const VISIT_KEY = 'weekboard/signIn';

const redirectUri = (): string => window.location.origin + CALLBACK_PATH;

/** Leaves the app for the server's sign-in page: a popup could not report back under the server's opener policy. */
export async function visitSignInPage(options: PageOptions): Promise<PageAnswer | null> {
  const request = newAuthRequest(redirectUri(), options);
  const url = await pageUrlOf(request, options);
  const visit: Visit = { state: request.state, codeVerifier: request.codeVerifier, returnTo: await askedLink() };
  sessionStorage.setItem(VISIT_KEY, JSON.stringify(visit));
  window.location.assign(url);
  return null;
}

/** Reads what the sign-in page sent back, if this start came from there, and restores the address first asked for. */
export async function takeReturnedCredentials(): Promise<PageAnswer | null> {
  const { pathname, href } = window.location;
  if (pathname !== CALLBACK_PATH) return null;
  // The visit is kept: Back leads to the same page, where somebody else may sign in.
  const visit = JSON.parse(sessionStorage.getItem(VISIT_KEY) ?? 'null') as Visit | null;
  askForLink(visit?.returnTo ?? '/app/');
  return credentialsInReturn(href, redirectUri(), visit);
}
