import { isValidEan, tidyIdentifier } from '@margenfox/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import {
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Vibration } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Card } from '../../../design-system/surfaces/Card';
import { useWords } from '../../../hooks/useWords';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../shared/context/contexts';
import { Body } from '../../elements/Body';
import { Screen } from '../../elements/Screen';
import { Viewfinder } from './Viewfinder';

type CameraState = 'asking' | 'granted' | 'denied' | 'failed';

function NoCamera({
  state,
  onTypeInstead,
}: {
  state: 'denied' | 'failed';
  onTypeInstead(): void;
}): ReactNode {
  const { t } = useWords();
  const { scanner } = useServices();
  return (
    <Screen title={t('scanner.scan')}>
      <Body>
        <Card>
          <EmptyState
            icon="cameraOff"
            status="warning"
            title={t(`scanner.${state}`)}
            text={t(`scanner.${state}Text`)}
          />
          {state === 'denied' && (
            <Button
              label={t('scanner.openSettings')}
              onPress={scanner.openSettings}
            />
          )}
          <Button
            variant="outline"
            label={t('scanner.typeInstead')}
            onPress={onTypeInstead}
          />
        </Card>
      </Body>
    </Screen>
  );
}

export function ScannerScreen({
  navigation,
  route,
}: ScreenProps<'Scanner'>): ReactNode {
  const { scanner } = useServices();
  const [state, setState] = useState<CameraState>('asking');
  const [torch, setTorch] = useState(false);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const reads = useRef({ last: '', isAccepted: false });

  useEffect(() => {
    scanner.requestPermission().then(
      isGranted => setState(isGranted ? 'granted' : 'denied'),
      () => setState('failed'),
    );
  }, [scanner]);
  // The seller may be coming back from the settings.
  useEffect(() => {
    if (isInForeground && scanner.hasPermission()) {
      setState('granted');
    }
  }, [isInForeground, scanner]);

  function handBack(code: string): void {
    const params = { scan: { code } };
    if (route.params.openedBy === 'Calculator') {
      navigation.popTo('Tabs', { screen: 'Calculator', params });
    } else {
      navigation.popTo('PurchaseEdit', params, { merge: true });
    }
  }

  /** One misread in ten passes the check digit, so it takes two equal reads. */
  function onRead(read: string): void {
    const code = tidyIdentifier(read);
    if (reads.current.isAccepted || !isValidEan(code)) {
      return;
    }
    reads.current = { last: code, isAccepted: code === reads.current.last };
    if (reads.current.isAccepted) {
      Vibration.vibrate(60);
      handBack(code);
    }
  }

  if (state === 'denied' || state === 'failed') {
    return <NoCamera state={state} onTypeInstead={navigation.goBack} />;
  }
  return (
    <Viewfinder torch={torch} onTorch={setTorch} onClose={navigation.goBack}>
      {state === 'granted' && (
        <scanner.CameraView
          isActive={isFocused && isInForeground}
          torch={torch}
          onRead={onRead}
          onFailure={() => setState('failed')}
        />
      )}
    </Viewfinder>
  );
}
