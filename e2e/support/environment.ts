export const API_PORT = Number(process.env.E2E_API_PORT ?? 8180);
export const WEB_PORT = Number(process.env.E2E_WEB_PORT ?? 8181);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;
export const DATABASE_NAME = process.env.E2E_DATABASE_NAME ?? 'pitkaki_e2e';

/** Returns the URL of the database `name` on the server that DATABASE_URL names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${name}`;
  return url.href;
}
