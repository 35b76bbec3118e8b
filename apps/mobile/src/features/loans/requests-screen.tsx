import type { GuarantorRequest } from '@naira/contract';
import { formatNaira, formatNairaShort, formatTenor } from '@naira/rules';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { change, useApiPages } from '../../api';
import { usePinPrompt } from '../../checkout';
import { useNow } from '../../state';
import {
  Avatar,
  Button,
  Card,
  DetailRows,
  EmptyState,
  InfiniteList,
  ListRow,
  Row,
  SPACE,
  Screen,
  Stack,
  StatusBadge,
  Text,
  toast,
} from '../../ui';
import { ANSWER_LOOKS, lookOfLoan, timeLeft } from './wording';

export function RequestsScreen(): ReactNode {
  const pages = useApiPages('GET /v1/guarantor-requests');
  const isPending = ({ status }: GuarantorRequest): boolean => status === 'pending';
  const items = [...pages.items.filter(isPending), ...pages.items.filter((request) => !isPending(request))];
  return (
    <Screen title="Guarantor requests" scrolls={false}>
      <InfiniteList
        pages={{ ...pages, items }}
        headingOf={(request) => (isPending(request) ? 'Waiting for your answer' : 'Earlier')}
        renderItem={(request) =>
          isPending(request) ? <OpenRequest request={request} /> : <PastRequest request={request} />
        }
        empty={
          <EmptyState
            icon={Handshake}
            title="No requests"
            message="When someone names you as their guarantor, you can accept or decline here."
          />
        }
      />
    </Screen>
  );
}

function OpenRequest({ request }: { request: GuarantorRequest }): ReactNode {
  const askForPin = usePinPrompt();
  const now = useNow();
  const { id, borrowerName, amountKobo, tenorMonths } = request;
  const theLoan = `${borrowerName}'s loan of ${formatNairaShort(amountKobo)}`;

  async function answer(accept: boolean): Promise<void> {
    const answered = await askForPin({
      title: accept ? 'Guarantee this loan' : 'Decline this request',
      message: accept
        ? `You vouch for ${theLoan}. You cannot withdraw, or delete your account, until it is repaid.`
        : `This ends the application for ${theLoan}.`,
      submit: (pin) =>
        change('POST /v1/guarantor-requests/:id/response', { params: { id }, body: { pin, accept } }),
    });
    if (answered) toast(accept ? 'Request accepted' : 'Request declined');
  }

  return (
    <Stack style={{ paddingTop: SPACE.xs, paddingBottom: SPACE.md }}>
      <ListRow
        leading={<Avatar name={borrowerName} />}
        title={borrowerName}
        subtitle={timeLeft(request.expiresAt, now)}
      />
      <Card isInset>
        <DetailRows
          rows={[
            { label: 'Amount', value: formatNaira(amountKobo) },
            { label: 'Repaid over', value: formatTenor(tenorMonths) },
            { label: 'Their reason', value: request.reason },
          ]}
        />
      </Card>
      <Text variant="caption">We tell you if they fall behind. We never take money from you.</Text>
      <Row>
        <Button label="Decline" variant="danger" grow needsNetwork onPress={() => answer(false)} />
        <Button label="Accept" grow needsNetwork onPress={() => answer(true)} />
      </Row>
    </Stack>
  );
}

function PastRequest({ request }: { request: GuarantorRequest }): ReactNode {
  const { borrowerName, amountKobo, tenorMonths } = request;
  return (
    <ListRow
      leading={<Avatar name={borrowerName} />}
      title={borrowerName}
      subtitle={`${formatNairaShort(amountKobo)} · ${formatTenor(tenorMonths)}`}
      trailing={<StatusBadge {...lookOfRequest(request)} />}
    />
  );
}

/** Once a loan is paid out, how it is going matters more to its guarantor than their own answer. */
function lookOfRequest({ status, loanStatus }: GuarantorRequest): ReturnType<typeof lookOfLoan> {
  if (loanStatus === 'declined') return { label: 'Not needed', tone: 'neutral' };
  const isPaidOut = loanStatus === 'disbursed' || loanStatus === 'overdue' || loanStatus === 'repaid';
  return isPaidOut ? lookOfLoan({ status: loanStatus, declinedBy: null }) : ANSWER_LOOKS[status];
}
