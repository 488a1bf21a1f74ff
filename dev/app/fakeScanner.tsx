import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { CameraViewProps, Scanner } from '../../src/services/scanner';
import samples from '../samples.json';
import { ask, Choice } from './Overlay';

function SampleBarcodes({ onRead }: CameraViewProps): ReactNode {
  // A camera reports the code in its view with every frame.
  function holdInView(code: string): void {
    onRead(code);
    onRead(code);
  }
  return (
    <ScrollView style={styles.samples} contentContainerStyle={styles.list}>
      {Object.values(samples).map(({ code, label }) => (
        <Choice
          key={code}
          label={`${code}: ${label}`}
          onPress={() => holdInView(code)}
        />
      ))}
    </ScrollView>
  );
}

/** Replaces only the permission and the camera's picture. */
export function createFakeScanner(): Scanner {
  let isAllowed = false;
  async function requestPermission(): Promise<boolean> {
    isAllowed ||=
      (await ask('Camera stand-in: let Margenfox use the camera?', [
        'Allow',
        'Deny',
      ])) === 'Allow';
    return isAllowed;
  }
  return {
    hasPermission: () => isAllowed,
    requestPermission,
    openSettings: requestPermission,
    CameraView: SampleBarcodes,
  };
}

const styles = StyleSheet.create({
  samples: { position: 'absolute', top: '54%', bottom: 0, left: 0, right: 0 },
  list: { gap: 4, padding: 12 },
});
