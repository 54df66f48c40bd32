import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { embedPage, IFRAME_API_URL } from '@/playback/engines/embed/page';
import { EMBED_PATH, RELAY_PATH, relayAddress } from '@/services/http/relay-protocol';
import { relay, type Upstream } from './relay';

export interface AppOptions {
  /** The folder that holds the built web app. */
  webRoot: string;
  upstream: Upstream;
}

/** Keeps other sites from using the relay, by a request of their own or by DNS rebinding. */
const ownPagesOnly: MiddlewareHandler = async ({ req }, next) => {
  const host = req.header('host') ?? '';
  const origin = req.header('origin');
  // Images and media carry no Origin, but browsers still say where they were asked for.
  const site = req.header('sec-fetch-site') ?? 'none';
  const isForeign =
    !/^(127\.0\.0\.1|localhost)(:\d+)?$/.test(host) ||
    (origin !== undefined && origin !== `http://${host}`) ||
    (req.path.startsWith(RELAY_PATH) && site !== 'same-origin' && site !== 'none');
  return isForeign ? new Response('Forbidden', { status: 403 }) : next();
};

/** Built files have a hash in their names. The page that names them is always checked. */
const staticHeaders: MiddlewareHandler = async (context, next) => {
  const isHashed = /^\/(_expo|assets)\//.test(context.req.path);
  context.header('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
  context.header('x-frame-options', 'DENY');
  await next();
};

function withRelay(upstream: Upstream): Hono {
  return new Hono()
    .use(ownPagesOnly)
    .on(['GET', 'POST'], `${RELAY_PATH}*`, ({ req }) => relay(req.raw, upstream));
}

/** YouTube's script runs in this page, so it gets an origin that does not store the library. */
export function createEmbedApp(upstream: Upstream): Hono {
  return withRelay(upstream).get('/', (context) =>
    context.html(embedPage(relayAddress(IFRAME_API_URL))),
  );
}

export function createApp({ webRoot, upstream }: AppOptions, embedUrl: string): Hono {
  return withRelay(upstream)
    .get(EMBED_PATH, (context) => context.redirect(embedUrl))
    .use(staticHeaders, serveStatic({ root: webRoot, precompressed: true }))
    .on('GET', ['/_expo/*', '/assets/*'], (context) => context.notFound())
    .get('*', serveStatic({ root: webRoot, path: 'index.html' }));
}
