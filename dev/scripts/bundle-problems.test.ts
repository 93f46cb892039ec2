import { describe, expect, it } from 'vitest';

import { findSourceProblems } from './bundle-problems';

function findProblems(source, content = '') {
  return findSourceProblems({ sources: [source], sourcesContent: [content] });
}

describe('findSourceProblems', () => {
  it.each(['/dev/fakes/fake-billing.ts', '/app/src/testing/jest-setup.ts'])(
    'reports %s as development code',
    (source) => {
      expect(findProblems(source)).toEqual([`${source} is development code`]);
    },
  );

  it('reports a source that refers to a server key', () => {
    expect(findProblems('/app/index.ts', 'process.env.EXPO_PUBLIC_AI_API_KEY')).toEqual([
      '/app/index.ts refers to a server key',
    ]);
  });

  it("accepts a library's own dev directory", () => {
    expect(findProblems('/node_modules/library/dev/index.js')).toEqual([]);
  });
});
