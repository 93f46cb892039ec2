import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { Row } from '../../components/layout/Row';
import { STORE_MESSAGES, type StoreStatus } from '../../features/billing/store-messages';
import type { ProOffer } from '../../platform/billing';
import { adaptersAtom } from '../../state/adapters';
import { purchaseProAtom, restorePurchasesAtom } from '../../state/entitlement/entitlement';
import { spacing } from '../../theme/metrics';
import { formatOffer } from './paywall-copy';

type OfferState = { status: 'loading' | 'failed' } | { status: 'loaded'; offer: ProOffer };

export function PurchaseControls(): ReactElement {
  const navigation = useNavigation();
  const { billing } = useAtomValue(adaptersAtom);
  const purchasePro = useSetAtom(purchaseProAtom);
  const restorePurchases = useSetAtom(restorePurchasesAtom);
  const [offerState, setOfferState] = useState<OfferState>({ status: 'loading' });
  const [transaction, setTransaction] = useState<'purchase' | 'restore' | null>(null);
  const [lastStatus, setLastStatus] = useState<StoreStatus | null>(null);
  const status = lastStatus ?? (offerState.status === 'failed' ? 'unreachable' : null);

  useEffect(() => {
    if (offerState.status !== 'loading') return;
    billing.getOffer().then(
      (offer) => setOfferState({ status: 'loaded', offer }),
      () => setOfferState({ status: 'failed' }),
    );
  }, [billing, offerState.status]);

  async function runTransaction(kind: 'purchase' | 'restore'): Promise<void> {
    setLastStatus(null);
    setTransaction(kind);
    setLastStatus(await (kind === 'purchase' ? purchasePro() : restorePurchases()));
    setTransaction(null);
  }

  function reloadOffer(): void {
    setLastStatus(null);
    setOfferState({ status: 'loading' });
  }

  return (
    <View style={styles.controls}>
      {status && <StatusBanner status={status} />}
      {offerState.status === 'loaded' ? (
        <Button
          label={
            transaction === 'purchase'
              ? 'Purchasing…'
              : `Buy Pro · ${formatOffer(offerState.offer)}`
          }
          isLoading={transaction === 'purchase'}
          isDisabled={transaction !== null}
          onPress={() => runTransaction('purchase')}
        />
      ) : (
        <Button
          label={offerState.status === 'loading' ? 'Loading the price…' : 'Try again'}
          isLoading={offerState.status === 'loading'}
          onPress={reloadOffer}
        />
      )}
      <Text variant="micro" color="muted" align="center">
        Renews automatically until you cancel in your store account, at least 24 hours before the
        period ends.
      </Text>
      <Row isWrapping gap="lg" style={styles.links}>
        <Button
          variant="text"
          label="Restore purchases"
          isLoading={transaction === 'restore'}
          isDisabled={transaction !== null}
          onPress={() => runTransaction('restore')}
        />
        <Button
          variant="text"
          label="Terms"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <Button
          variant="text"
          label="Privacy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </Row>
    </View>
  );
}

function StatusBanner({ status }: { status: StoreStatus }): ReactElement {
  useAnnouncement(STORE_MESSAGES[status].message);
  return <Banner {...STORE_MESSAGES[status]} />;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  links: { justifyContent: 'center', marginVertical: -spacing.sm },
});
