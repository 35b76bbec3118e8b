import type { DeletionOutlook } from '@naira/contract';
import { formatMoment, formatNaira } from '@naira/rules';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { type ReactNode, useEffect } from 'react';
import { change, useApi } from '../../api';
import { useCheckout, usePinPrompt } from '../../checkout';
import { useNavigator } from '../../navigation';
import { useWallet } from '../../state';
import { Button, Card, EmptyState, ListRow, Notice, QueryView, Screen, Section, Timeline } from '../../ui';
import { CLOSING_WARNING } from './closing-warning';

export function DeletionScreen(): ReactNode {
  const query = useApi('GET /v1/deletion-request');
  const { refetch } = query;
  const wallet = useWallet();
  // Any feature can change the blockers, and none announces this topic.
  useEffect(() => void refetch(), [refetch, wallet]);
  return (
    <Screen title="Delete my account" canRefresh footer={query.data && <NextStep outlook={query.data} />}>
      <QueryView query={query}>{(outlook) => <Outlook outlook={outlook} />}</QueryView>
    </Screen>
  );
}

function Outlook({ outlook: { requestedAt, blockers, payout } }: { outlook: DeletionOutlook }): ReactNode {
  if (requestedAt) {
    return (
      <EmptyState
        icon={Hourglass}
        tone="pending"
        title="Deletion requested"
        message={`Your account has been frozen since ${formatMoment(requestedAt)}. We will text you when it is deleted.`}
      />
    );
  }
  return (
    <>
      <Card isList>
        <ListRow
          icon={Snowflake}
          tone="neutral"
          title="Frozen at once"
          subtitle="No money can come in or go out."
        />
        <ListRow
          icon={Eraser}
          tone="neutral"
          title="Then erased"
          subtitle="Your profile, chat, photos and messages. You can sign up again later."
        />
        <ListRow
          icon={Archive}
          tone="neutral"
          title="Sealed for five years"
          subtitle="Payment and identity records, as regulation requires."
        />
      </Card>
      {payout && (
        <Notice
          tone="pending"
          title={`You still have ${formatNaira(payout.balanceKobo)}`}
          message={
            payout.amountKobo > 0
              ? 'We will send it to a bank account in your name, with no fee.'
              : 'Banks take only whole naira from us, so this cannot be sent.'
          }
        />
      )}
      {!payout && blockers.length > 0 && (
        <Section title="Clear these first">
          <Card>
            <Timeline entries={blockers.map(({ message }) => ({ title: message, tone: 'pending' }))} />
          </Card>
        </Section>
      )}
    </>
  );
}

function NextStep({ outlook: { requestedAt, blockers, payout } }: { outlook: DeletionOutlook }): ReactNode {
  const navigator = useNavigator();
  const askPin = usePinPrompt();
  const pay = useCheckout();
  if (requestedAt)
    return <Button label="Chat with support" variant="secondary" onPress={() => navigator.open('Chat')} />;
  if (payout?.amountKobo)
    return (
      <Button label="Choose where to send it" needsNetwork onPress={() => navigator.open('ClosingPayout')} />
    );
  if (payout) {
    const { balanceKobo, waivedKobo } = payout;
    const summary = { lead: 'You are giving up', amountKobo: waivedKobo, name: 'Your last kobo' };
    const giveUp = (): void =>
      pay('POST /v1/deletion-request/payout', () => ({ ...summary, body: { balanceKobo, waivedKobo } }), {
        warnings: CLOSING_WARNING,
        keepsScreen: true,
      });
    return (
      <Button
        label={`Give up ${formatNaira(waivedKobo)} and delete`}
        variant="danger"
        needsNetwork
        onPress={giveUp}
      />
    );
  }
  const request = (): Promise<unknown> =>
    askPin({
      title: 'Delete your account?',
      message: 'Entering your PIN freezes it now. Once we have deleted it, that cannot be undone.',
      submit: (pin) => change('POST /v1/deletion-request', { body: { pin } }),
    });
  return (
    <Button
      label="Request deletion"
      variant="danger"
      needsNetwork
      disabled={blockers.length > 0}
      onPress={request}
    />
  );
}
