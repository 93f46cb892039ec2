import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { MessageCard } from '../../components/feedback/MessageCard';
import { ScreenContent } from '../../components/layout/Screen';
import { hasAccessAtom, type AccessRequest } from '../../state/entitlement/gate';

interface AccessGuardProps {
  request: AccessRequest;
  children: ReactNode;
}

/** Replaces the body of a screen that is open without access, as when Pro ends during use. */
export function AccessGuard({ request, children }: AccessGuardProps): ReactNode {
  const navigation = useNavigation();
  if (useAtomValue(hasAccessAtom)(request)) return children;
  return (
    <ScreenContent>
      <MessageCard
        icon={Lock}
        title="This needs Corridor Pro"
        message="Your saved setups and case studies still open."
        action={{ label: 'See Pro', onPress: () => navigation.navigate('Paywall', { request }) }}
      />
    </ScreenContent>
  );
}
