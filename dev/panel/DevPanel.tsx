import { Text } from '@/components/design';
import { LIGHT_THEME, SPACING } from '@/constants/design';
import type { Entitlement } from '@/lib/services/interfaces';
import { refreshEntitlement } from '@/lib/store/thunks/billing-thunks';
import { checkAlertInBackground } from '@/lib/store/thunks/lifecycle-thunks';
import { useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { DevEnvironment } from '../dev-environment';
import { OPTION_CHOICES, type DevOptions } from '../dev-options';
import { loadSampleHousehold } from '../sample-household';
import { TEST_KEY } from '../test-key';
import { NotificationList } from './NotificationList';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const POLL_INTERVAL_MS = 250;
const MODE_NOTES = {
  sample: 'Prices, readings and suppliers are generated samples, not real data.',
  live: 'Live services: the app calls Elering and the public catalogue. Billing is still simulated.',
};

interface DevPanelProps {
  environment: DevEnvironment;
  options: DevOptions;
  onChangeOption(name: string, value: string): void;
}

function subscribeByPolling(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function DevPanel({
  environment: { host, store, billing, mode },
  options,
  onChangeOption,
}: DevPanelProps) {
  const log = host.notificationLog;
  const scheduled = useSyncExternalStore(subscribeByPolling, () => log.scheduled);
  const delivered = useSyncExternalStore(subscribeByPolling, () => log.delivered);
  const permission = useSyncExternalStore(subscribeByPolling, () => log.permission);
  const selectedChoices: Record<string, string> = { ...options, permission };

  async function setEntitlement(entitlement: Entitlement): Promise<void> {
    await billing.setEntitlement(entitlement);
    await store.dispatch(refreshEntitlement());
  }

  return (
    <ScrollView
      role="complementary"
      aria-label="Dev panel"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Text variant="cardTitle">Dev panel</Text>
      <Text variant="caption">{MODE_NOTES[mode]}</Text>
      <PanelSection title="actions">
        <PanelButton
          label="Load sample household"
          onPress={() => void store.dispatch(loadSampleHousehold())}
        />
        <PanelButton
          label="Trigger background check"
          onPress={() => void store.dispatch(checkAlertInBackground())}
        />
        <PanelButton label="Grant Pro" onPress={() => void setEntitlement('owned')} />
        <PanelButton label="Refund Pro" onPress={() => void setEntitlement('not-owned')} />
      </PanelSection>
      <Text variant="caption" selectable>
        Test key: {TEST_KEY.clientId} / {TEST_KEY.clientSecret}
      </Text>
      {Object.entries(OPTION_CHOICES).map(([name, choices]) => (
        <PanelSection key={name} title={name}>
          {choices.map((choice) => (
            <PanelButton
              key={choice}
              label={choice}
              accessibleName={`${name}: ${choice}`}
              isSelected={selectedChoices[name] === choice}
              onPress={() => onChangeOption(name, choice)}
            />
          ))}
        </PanelSection>
      ))}
      <NotificationList
        title="scheduled notifications"
        notifications={scheduled}
        onTap={log.tapNotification}
      />
      <NotificationList
        title="delivered notifications"
        notifications={delivered}
        onTap={log.tapNotification}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: LIGHT_THEME.inset },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxxl, gap: SPACING.md },
});
