/** The first path segments that belong to the API. Every other address is the website's. */
export const API_PREFIXES = [
  'auth',
  'account',
  'catalog',
  'plans',
  'sync',
  'shares',
  'crew-link',
  'follows',
  'race-requests',
  'usage',
  'monitoring',
  'health',
  '.well-known',
];

export function isApiPath(pathAndQuery: string): boolean {
  return API_PREFIXES.includes(pathAndQuery.split(/[/?#]/)[1] ?? '');
}
