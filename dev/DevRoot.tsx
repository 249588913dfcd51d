import { App } from '@/app/App';
import { reconcileReminders } from '@/lib/store/thunks/reminder-thunks';
import { use, useEffect, useState } from 'react';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { createDevEnvironment, type DevEnvironment } from './dev-environment';
import { parseDevOptions } from './dev-options';
import { DevPanel } from './panel/DevPanel';

const MIN_SIDE_PANEL_WINDOW_WIDTH = 900;

export function DevRoot({ initialEnvironment }: { initialEnvironment: Promise<DevEnvironment> }) {
  const [environment, setEnvironment] = useState(use(initialEnvironment));
  const { host, services, store, mode } = environment;
  const [options, setOptions] = useState(() => parseDevOptions(host.readParameters()));
  const [isModalOpen, setIsModalOpen] = useState(false);
  const { width } = useWindowDimensions();
  const hasSidePanel = Platform.OS === 'web' && width >= MIN_SIDE_PANEL_WINDOW_WIDTH;

  useEffect(() => host.registerPanelOpener(() => setIsModalOpen(true)), [host]);

  function changeOption(name: string, value: string): void {
    const changed = parseDevOptions({
      ...options,
      permission: host.notificationLog.permission,
      [name]: value,
    });
    host.saveParameter(name, value);
    setOptions(changed);
    environment.applyOptions(changed);
    if (changed.services !== mode) setEnvironment(createDevEnvironment(host, changed));
    if (name === 'permission') void store.dispatch(reconcileReminders());
  }

  const panelProps = { environment, options, onChangeOption: changeOption };
  return (
    <View style={[styles.fill, hasSidePanel && styles.sideBySide]}>
      <View style={hasSidePanel ? styles.phoneFrame : styles.fill}>
        <App key={mode} services={services} store={store} />
      </View>
      {hasSidePanel && (
        <View style={styles.phoneFrame}>
          <DevPanel {...panelProps} />
        </View>
      )}
      <Modal
        visible={isModalOpen}
        presentationStyle="pageSheet"
        allowSwipeDismissal
        onRequestClose={() => setIsModalOpen(false)}
      >
        <DevPanel {...panelProps} />
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: '#3A3A3C',
  },
  phoneFrame: { width: 390, height: '100%', maxHeight: 844, borderRadius: 16, overflow: 'hidden' },
});
