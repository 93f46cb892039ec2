import type { ReactElement } from 'react';

import { CurveSilhouette } from '../../components/charts/CurveIllustration';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';

export function ModelSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <Row isSpread>
          <SkeletonBlock width="22%" height={40} />
          <SkeletonBlock width="32%" height={40} />
          <SkeletonBlock width="22%" height={40} />
        </Row>
        <CurveSilhouette height={170} />
        <SkeletonBlock height={12} />
        <SkeletonBlock height={44} />
      </Card>
    </Skeleton>
  );
}
