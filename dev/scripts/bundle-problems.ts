import { z } from 'zod';

export const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

// Source paths are relative to the repository root and start with a slash.
const DEVELOPMENT_SOURCE = /^\/(dev|app\/src\/testing|node_modules\/@corridor\/dev)\//;
const KEY_NAME = /ALPACA_API_|APCA-API-|AI_API_KEY/;

/** Describes each source in a production bundle that is development code or refers to a key. */
export function findSourceProblems({ sources, sourcesContent }: z.infer<typeof sourceMapSchema>) {
  return sources.flatMap((source, index) => {
    if (DEVELOPMENT_SOURCE.test(source)) return [`${source} is development code`];
    if (KEY_NAME.test(sourcesContent[index] ?? '')) return [`${source} refers to a server key`];
    return [];
  });
}
