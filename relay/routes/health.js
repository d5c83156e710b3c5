/** The relay listens only once its reader is ready, and stops at shutdown, so any response means that it can read. */
export function addHealthRoute(app) {
  app.get('/health', { logLevel: 'silent' }, async () => ({ status: 'ok' }));
}
