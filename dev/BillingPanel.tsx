import { useReducer } from 'react';
import { Button, Modal, StyleSheet, Switch, Text, View } from 'react-native';
import { create } from 'zustand';
import type { FakeBilling } from './fake-billing';

const usePanelState = create(() => ({ isOpen: false }));

export function toggleBillingPanel(): void {
  usePanelState.setState(({ isOpen }) => ({ isOpen: !isOpen }));
}

interface BillingSwitch {
  label: string;
  isOn: boolean;
  setOn: (isOn: boolean) => void;
}

function listSwitches(billing: FakeBilling): BillingSwitch[] {
  return [
    {
      label: 'No store',
      isOn: !billing.isStoreAvailable,
      setOn: isOn => (billing.isStoreAvailable = !isOn),
    },
    {
      label: 'Prices fail',
      isOn: billing.shouldFailPrices,
      setOn: isOn => (billing.shouldFailPrices = isOn),
    },
    ...(['refused', 'cancelled'] as const).map<BillingSwitch>(status => ({
      label: `Purchases are ${status}`,
      isOn: billing.purchaseStatus === status,
      setOn: isOn => (billing.purchaseStatus = isOn ? status : 'purchased'),
    })),
  ];
}

interface BillingPanelProps {
  billing: FakeBilling;
}

/** Controls the fake store. It renders nothing until `toggleBillingPanel` opens it. */
export function BillingPanel({
  billing,
}: BillingPanelProps): React.JSX.Element | null {
  const { isOpen } = usePanelState();
  // The switches are plain fields of `billing`, so a change must request the render.
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  if (!isOpen) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={toggleBillingPanel}>
      <View style={styles.backdrop}>
        <View style={styles.panel}>
          <Text role="heading" style={styles.title}>
            Fake billing
          </Text>
          {listSwitches(billing).map(({ label, isOn, setOn }) => (
            <View key={label} style={styles.row}>
              <Text style={styles.label}>{label}</Text>
              <Switch
                aria-label={label}
                value={isOn}
                onValueChange={value => {
                  setOn(value);
                  requestRender();
                }}
              />
            </View>
          ))}
          <Button
            title="Expire subscription"
            onPress={() =>
              billing.expireSubscription().then(toggleBillingPanel)
            }
          />
          <Button title="Close panel" onPress={toggleBillingPanel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000080',
  },
  panel: {
    width: 320,
    gap: 8,
    padding: 16,
    borderRadius: 12,
    backgroundColor: 'white',
  },
  title: { color: 'black', fontSize: 17, fontWeight: '600' },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, color: 'black' },
});
