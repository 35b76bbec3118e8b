import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { proxy, useSnapshot } from 'valtio';
import { api, useApi } from '../../api';
import { askToPush, onPushTap, pushPermission, pushToken } from '../../device/push';
import type { PushPermission } from '../../device/push-types';
import { useNavigator } from '../../navigation';
import { storedState, useIsOnline } from '../../state';
import { Button, Notice, Row } from '../../ui';

const phone = proxy<{ permission: PushPermission }>({ permission: 'unavailable' });
const offer = storedState('push-offer', () => ({ isAnswered: false }));

function note(asked: Promise<PushPermission>): void {
  asked.then((permission) => (phone.permission = permission)).catch(() => undefined);
}

/** Keeps the server told of this phone's token, and opens what a tapped push is about. */
export function PushListener(): ReactNode {
  const navigator = useNavigator();
  const isOnline = useIsOnline();
  const { permission } = useSnapshot(phone);

  useEffect(() => {
    note(pushPermission());
    // It can be given or taken away in the phone's settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') note(pushPermission());
    });
    return () => {
      subscription.remove();
      phone.permission = 'unavailable';
    };
  }, []);

  useEffect(() => {
    if (!isOnline || permission !== 'granted') return;
    pushToken()
      .then((token) => api('PUT /v1/push-token', { body: { token } }))
      // SMS and the app's own list still carry every alert, and the next start tries again.
      .catch(() => undefined);
  }, [isOnline, permission]);

  useEffect(
    () =>
      onPushTap((link) => {
        if (!link || !navigator.openLink(link)) navigator.open('Notifications');
      }),
    [navigator],
  );
  return null;
}

/** Shown once money has moved, when an alert means something. The phone asks only after a yes here. */
export function PushOffer(): ReactNode {
  const hasTransactions = Boolean(useApi('GET /v1/home').data?.recent.length);
  const { permission } = useSnapshot(phone);
  const { isAnswered } = useSnapshot(offer);
  if (permission !== 'not asked' || isAnswered || !hasTransactions) return null;
  return (
    <Notice
      icon={Bell}
      title="Know the moment money moves"
      message="Get an alert on this phone for every payment in or out."
    >
      <Row gap="sm">
        <Button label="Turn on alerts" isSmall onPress={() => answer(true)} />
        <Button label="No thanks" variant="secondary" isSmall onPress={() => answer(false)} />
      </Row>
    </Notice>
  );
}

function answer(isWanted: boolean): void {
  offer.isAnswered = true;
  if (isWanted) note(askToPush());
}
