import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import type { ServerContext } from './context';
import { createErrorHandler, handleUnknownRoute } from './middleware/errorHandler';
import { registerAccountRoutes } from './routes/account';
import { registerAppLinkRoutes } from './routes/appLinks';
import { registerCatalogRoutes } from './routes/catalog';
import { registerCrowdRoutes } from './routes/crowd';
import { registerDeletionPageRoutes } from './routes/deletionPage';
import { registerEditorRoutes } from './routes/editor';
import { registerFavoriteRoutes } from './routes/favorites';
import { registerHealthRoutes } from './routes/health';
import { registerInvitationRoutes } from './routes/invitations';
import { registerMediaRoutes } from './routes/media';
import { registerStaticPageRoutes } from './routes/staticPages';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  imgSrc: ["'self'"],
  fontSrc: ["'self'"],
  mediaSrc: ["'self'"],
  styleSrc: ["'unsafe-inline'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export function createApp(context: ServerContext) {
  const { TRUST_PROXY, ALLOWED_ORIGINS } = context.config;
  const app = express()
    .set('trust proxy', TRUST_PROXY)
    .set('etag', false)
    .use(
      helmet({
        contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
        crossOriginResourcePolicy: { policy: 'cross-origin' },
      }),
    )
    .use(cors({ origin: ALLOWED_ORIGINS, maxAge: 7200 }))
    .use((_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(express.json({ limit: '1mb' }));

  // Routes share the app's router: each nested Router would cost an event-loop turn.
  registerCatalogRoutes(app, context);
  registerInvitationRoutes(app, context);
  registerCrowdRoutes(app, context);
  registerFavoriteRoutes(app, context);
  registerMediaRoutes(app, context);
  registerAccountRoutes(app, context);
  registerEditorRoutes(app, context);
  registerAppLinkRoutes(app, context);
  registerStaticPageRoutes(app, context);
  registerDeletionPageRoutes(app, context);
  registerHealthRoutes(app, context);

  return app.use(handleUnknownRoute).use(createErrorHandler(context.logger));
}
