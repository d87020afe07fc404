import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { reloadApp } from '../../services/device/reload.js';
import { colors } from '../../theme.js';
import { Backdrop } from './Backdrop.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** Stands in for a blank page when a screen throws, or its script cannot be fetched. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Backdrop style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          color={colors.danger}
          title="This screen could not open"
          message="Your marks are safe on this device. Reload to carry on."
        >
          <Button title="Reload" icon="refresh" onPress={reloadApp} />
        </EmptyState>
      </Backdrop>
    );
  }
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', padding: 20 },
});
