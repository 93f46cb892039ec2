import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { getDefaultWidth, type SpreadWidth } from '../../engine/options/strikes';
import { useModel } from './model-context';

export function useDefaultWidth(): SpreadWidth {
  const { distributionAtom } = useModel();
  return useAtomValue(
    useMemo(() => atom((get) => getDefaultWidth(get(distributionAtom).spot)), [distributionAtom]),
  );
}
