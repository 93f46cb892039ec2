import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Sigma from 'lucide-react-native/icons/sigma';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { FeatureList } from '../../components/display/FeatureList';

const POINTS = [
  {
    icon: GraduationCap,
    title: 'Research and education only',
    description: 'Nothing here is investment, tax or legal advice. Corridor never places a trade.',
  },
  {
    icon: Sigma,
    title: 'The odds come from a model',
    description:
      'They assume the next weeks move like the last 30 trading days. Real markets jump more often. No result is guaranteed.',
  },
  {
    icon: TriangleAlert,
    title: 'Options can lose money quickly',
    description:
      'A credit spread can lose many times what it collects. Premiums are theoretical: check them at your broker.',
  },
  {
    icon: Smartphone,
    title: 'Your records stay on this phone',
    description: 'There is no account and no tracking.',
  },
];

export function DisclaimerPoints(): ReactElement {
  return <FeatureList items={POINTS} />;
}
