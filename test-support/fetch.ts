/** Returns the body for a request, or a whole `Response` for another status than 200. */
type Handler = (url: URL) => unknown;

/**
 * Answers each fetch from `routes`, keyed by path, with 404 for any other path.
 * Returns the requested paths, in order.
 */
export function mockFetch(routes: Record<string, Handler | object | null>): string[] {
  const requestedPaths: string[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request: Request) => {
    const url = new URL(request.url);
    requestedPaths.push(url.pathname);
    const route = routes[url.pathname];
    const body = typeof route === 'function' ? await route(url) : route;
    if (body instanceof Response) return body;
    return body ? Response.json(body) : Response.json({ code: 'not_found' }, { status: 404 });
  });
  return requestedPaths;
}
