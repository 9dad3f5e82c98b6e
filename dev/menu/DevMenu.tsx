import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevEnvironment } from '@/dev/environment';
import { FAKE_BILLING_STATES, FAKE_PURCHASE_RESULTS } from '@/dev/fake-billing';
import { loadSampleData } from '@/dev/sample-data';

import { DevMenuSection } from './DevMenuSection';
import { styles } from './styles';

interface DevMenuProps {
  environment: DevEnvironment;
}

/** Opens from the handle on the screen's left edge. */
export function DevMenu({ environment }: DevMenuProps): ReactNode {
  const { dependencies, billing, standIns } = environment;
  const [isOpen, setIsOpen] = useState(false);

  function handleClose(): void {
    setIsOpen(false);
  }

  function closeAfter<Option>(action: (option: Option) => void): (option: Option) => void {
    return (option) => {
      action(option);
      handleClose();
    };
  }

  function handleLoadSampleData(): void {
    loadSampleData(dependencies);
    router.replace('/');
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev menu"
        hitSlop={{ right: 8 }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }

  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleClose}
    >
      <View style={styles.backdrop}>
        <Pressable aria-label="Close" onPress={handleClose} style={StyleSheet.absoluteFill} />
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <Text style={styles.title}>Dev menu</Text>
          <DevMenuSection
            title="Database"
            options={['Load sample data']}
            onSelect={closeAfter(handleLoadSampleData)}
          />
          <DevMenuSection
            title="Fake store state, read when the Pro screen opens"
            options={FAKE_BILLING_STATES}
            selectedOption={billing.getState()}
            onSelect={closeAfter(billing.setState)}
          />
          <DevMenuSection
            title="The next purchase"
            options={FAKE_PURCHASE_RESULTS}
            onSelect={closeAfter(billing.setNextPurchaseResult)}
          />
          {standIns && (
            <>
              <DevMenuSection
                title="Network"
                options={['online', 'offline']}
                selectedOption={standIns.network.isOnline() ? 'online' : 'offline'}
                onSelect={closeAfter((state) => standIns.network.setOnline(state === 'online'))}
              />
              <DevMenuSection
                title="Quick actions"
                options={standIns.quickActions.getActions().map(({ id }) => id)}
                onSelect={closeAfter(standIns.quickActions.triggerAction)}
              />
            </>
          )}
        </ScrollView>
      </View>
    </Modal>
  );
}
