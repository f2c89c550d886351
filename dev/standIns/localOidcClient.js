import { allowInsecureRequests } from 'openid-client';
import { createOidcClient } from '../../server/src/features/sso/oidcClient.js';

/** The real OpenID Connect client, permitted to use plain HTTP so that it can reach the local identity provider. */
export const createLocalOidcClient = () => createOidcClient({ execute: [allowInsecureRequests] });
