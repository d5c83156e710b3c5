/** An onRequest hook that keeps a summary out of the HTTP caches of the phone and of any proxy. */
export async function forbidCaching(request, reply) {
  reply.header('cache-control', 'no-store');
}
