import { redirectIncomingUri } from '@/workflows/open-file-path';

/** expo-router would otherwise treat the URI of an incoming file as a route. */
export function redirectSystemPath({ path }: { readonly path: string }): string {
  return redirectIncomingUri(path);
}
