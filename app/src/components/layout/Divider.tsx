import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme-context';

export function Divider(): ReactElement {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().border }} />;
}
