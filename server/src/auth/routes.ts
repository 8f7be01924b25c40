import { type Context, Hono } from 'hono';
import * as v from 'valibot';
import type { Services } from '../http/app.ts';
import { limitBody } from '../http/body-limit.ts';
import { logFailure } from '../log.ts';
import { bearerToken } from './access-tokens.ts';
import { EmailCodes } from './email-codes.ts';
import { AuthRefusal } from './errors.ts';
import { perAddress } from './limits.ts';
import { codeRequest, linkRequest, readBody, refreshRequest, signUpRequest, verifyRequest } from './requests.ts';
import { Sessions } from './sessions.ts';
import { createAnonymousUser, hasAccount, linkProvedEmail, presentUser, userForProvedEmail } from './users.ts';

const apiVersion = '2024-01-01';
const signOutScope = v.picklist(['global', 'local', 'others']);

function refuse(error: Error, c: Context): Response {
  if (!(error instanceof AuthRefusal)) logFailure('a sign-in request failed', error);
  const { code, status, message } = error instanceof AuthRefusal ? error : new AuthRefusal('unexpected_failure');

  return (c.req.header('X-Supabase-Api-Version') ?? '') >= apiVersion
    ? c.json({ code, message }, status, { 'X-Supabase-Api-Version': apiVersion })
    : c.json({ code: status, error_code: code, msg: message }, status);
}

/** The seven routes of Supabase Auth that the app uses. */
export function authRoutes({ database: { owner }, keys, mailer }: Services): Hono {
  const sessions = new Sessions(owner, keys);
  const codes = new EmailCodes(owner, keys, mailer);
  const signedIn = (c: Context): ReturnType<Sessions['authenticate']> =>
    sessions.authenticate(bearerToken(c.req.header('Authorization')));
  const mailLimit = perAddress(100, 300);

  const routes = new Hono().onError(refuse).use(limitBody(new AuthRefusal('request_too_large')));

  routes.post('/signup', perAddress(2000, 3600), async (c) => {
    const { data, email, phone } = await readBody(c, signUpRequest);
    if (email || phone) throw new AuthRefusal('email_provider_disabled');
    return c.json(await sessions.start(await createAnonymousUser(owner, data)));
  });

  routes.post('/otp', mailLimit, async (c) => {
    const { email, data, create_user } = await readBody(c, codeRequest);
    if (!create_user && !(await hasAccount(owner, email))) throw new AuthRefusal('otp_disabled');
    await codes.send(email, { linking_user_id: null, user_meta_data: data });
    return c.json({});
  });

  routes.post('/verify', perAddress(300, 300), async (c) => {
    const { email, token, type } = await readBody(c, verifyRequest);
    const purpose = await codes.redeem(email, token, type === 'email_change');
    const user = purpose.linking_user_id
      ? await linkProvedEmail(owner, purpose.linking_user_id, email)
      : await userForProvedEmail(owner, email, purpose.user_meta_data);
    return c.json(await sessions.start(user));
  });

  // No limit by address: a refresh token cannot be guessed, and supabase-js drops its session on a 429.
  routes.post('/token', async (c) => {
    if (c.req.query('grant_type') !== 'refresh_token') throw new AuthRefusal('email_provider_disabled');
    return c.json(await sessions.refresh((await readBody(c, refreshRequest)).refresh_token));
  });

  routes.get('/user', async (c) => c.json(presentUser((await signedIn(c)).user)));

  routes.put('/user', mailLimit, async (c) => {
    const { user } = await signedIn(c);
    const { email } = await readBody(c, linkRequest);
    if (await hasAccount(owner, email)) throw new AuthRefusal('email_exists');
    if (!user.is_anonymous) throw new AuthRefusal('validation_failed', "An account's address cannot be changed");
    await codes.send(email, { linking_user_id: user.id, user_meta_data: {} });
    return c.json({ ...presentUser(user), new_email: email });
  });

  routes.post('/logout', async (c) => {
    const { user, claims } = await signedIn(c);
    const scope = c.req.query('scope') ?? 'global';
    if (!v.is(signOutScope, scope)) throw new AuthRefusal('validation_failed', 'That scope is not known');
    await sessions.end(user.id, claims.session_id, scope);
    return c.body(null, 204);
  });

  return routes.all('*', () => {
    throw new AuthRefusal('not_found');
  });
}
