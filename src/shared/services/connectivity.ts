import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query, and through it the purchase queue, of reconnects and returns to the foreground. */
export function watchConnectivity(): () => void {
  // By default NetInfo probes a Google address. Our own requests show whether the server is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(state =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}
