import { createContext, use } from 'react';

import type { ModelAtoms } from '../../state/model/model-atoms';

export const ModelContext = createContext<ModelAtoms | null>(null);

export function useModel(): ModelAtoms {
  const model = use(ModelContext);
  if (!model) throw new Error('useModel must be called inside a ModelScreen');
  return model;
}
