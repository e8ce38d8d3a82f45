import type { Router } from 'express';
import type { ServerContext } from '../context';

export function registerHealthRoutes(router: Router, { db }: ServerContext): void {
  router.get('/health', async (_request, response) => {
    await db.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
