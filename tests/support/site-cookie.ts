import jwt from 'jsonwebtoken';
import { loadSigningKey } from '../../src/config/secrets';
import { issueAccessToken } from '../../src/services/session/access-token';

/** The website's cookie for the session that a user already has, so that one cast serves the API and the pages. */
export async function siteCookieOf(server, { token }) {
    if (!token) return '';
    const key = await loadSigningKey(server.settings.DATA_DIR);
    return `__Host-site=${issueAccessToken(key, jwt.decode(token, { json: true }).sid, 'site')}`;
}
