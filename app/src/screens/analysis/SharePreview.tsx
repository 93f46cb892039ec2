import { useAtomValue } from 'jotai';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/controls/FieldError';
import { captureView } from '../../platform/capture';
import { adaptersAtom } from '../../state/adapters';
import { radii } from '../../theme/metrics';
import { ColorSchemeContext } from '../../theme/theme-context';
import { ShareCard, type ShareCardData } from './ShareCard';

/** Skia has no "drawn" event. This covers its first frame and the entrance of the sheet. */
const DRAW_DELAY_MS = 500;

/** Shows the card and shares it once drawn. A canvas outside the screen may be captured blank. */
export function SharePreview({ cardData }: { cardData: ShareCardData }): ReactElement {
  const { sharing } = useAtomValue(adaptersAtom);
  const cardRef = useRef<View>(null);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [status, setStatus] = useState<'sharing' | 'idle' | 'failed'>('sharing');

  useEffect(() => {
    if (status !== 'sharing' || aspectRatio === null) return undefined;
    const timeout = setTimeout(() => {
      captureView(cardRef, aspectRatio)
        .then(sharing.shareImage)
        .then(
          () => setStatus('idle'),
          () => setStatus('failed'),
        );
    }, DRAW_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [status, aspectRatio, sharing]);

  return (
    <>
      <View style={styles.frame}>
        <View
          ref={cardRef}
          testID="share-card"
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => setAspectRatio(layout.width / layout.height)}
        >
          <ColorSchemeContext value="dark">
            <ShareCard {...cardData} />
          </ColorSchemeContext>
        </View>
      </View>
      {status === 'failed' && <FieldError message="The card could not be shared. Try again." />}
      <Button
        label={status === 'sharing' ? 'Preparing the image' : 'Share again'}
        icon={Share}
        isLoading={status === 'sharing'}
        onPress={() => setStatus('sharing')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, overflow: 'hidden' },
});
