import { useAtomValue } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import type { Briefing } from '../../format/briefing';
import { adaptersAtom } from '../../state/adapters';
import { isForegroundAtom } from '../../state/device';

/** Speaks from mount until it ends, is stopped, unmounts or the app leaves the foreground. */
export function BriefingPlayer({ briefing }: { briefing: Briefing }): ReactElement {
  const { speech } = useAtomValue(adaptersAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const [status, setStatus] = useState<'speaking' | 'stopped' | 'failed'>('speaking');
  const isSpeaking = status === 'speaking';
  if (isSpeaking && !isForeground) setStatus('stopped');

  useEffect(() => {
    if (!isSpeaking) return undefined;
    let isCurrent = true;
    speech.speak(briefing.speechText).then(
      () => isCurrent && setStatus('stopped'),
      () => isCurrent && setStatus('failed'),
    );
    return () => {
      isCurrent = false;
      void speech.stop();
    };
  }, [speech, briefing, isSpeaking]);

  return (
    <>
      <Button
        label={isSpeaking ? 'Stop' : 'Play again'}
        icon={isSpeaking ? Square : Play}
        variant={isSpeaking ? 'primary' : 'secondary'}
        onPress={() => setStatus(isSpeaking ? 'stopped' : 'speaking')}
      />
      {briefing.transcript.map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
      <Banner
        icon={VolumeX}
        tone={status === 'failed' ? 'warning' : 'muted'}
        message={
          status === 'failed'
            ? 'This phone could not speak the briefing.'
            : 'No sound? Turn off silent mode and raise the volume.'
        }
      />
    </>
  );
}
