import helmet from 'helmet';
import type {Api} from './api';

const HTTPS_ONLY = 'max-age=31536000; includeSubDomains';

/** A browser cannot show a reply that needs a token as a page, so those are spared the bytes. */
export function setSecurityHeaders(api: Api, sandbox: boolean): void {
  const setPageHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
    },
    strictTransportSecurity: false,
  });
  api.addHook('onRequest', (request, {raw}, done) => {
    if (!sandbox) raw.setHeader('strict-transport-security', HTTPS_ONLY);
    raw.setHeader('x-content-type-options', 'nosniff');
    const {access, url} = request.routeOptions.config;
    const mayBeShown = access === 'public' || request.is404 || url.startsWith('/media/');
    if (mayBeShown) setPageHeaders(request.raw, raw, () => done());
    else done();
  });
}
