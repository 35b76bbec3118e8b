import type { Payee } from '@naira/contract';
import { foldText } from '@naira/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useApi } from '../../api';
import { useNavigator } from '../../navigation';
import {
  Card,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  TextField,
} from '../../ui';
import { useEditPayee } from './edit-payee';
import { PayeeAvatar, detailOf, formFor, titleOf } from './payee-look';

export function PayeesScreen(): ReactNode {
  const query = useApi('GET /v1/payees');
  return (
    <Screen title="Saved payees" canRefresh>
      <QueryView query={query}>{({ items }) => <PayeeLists payees={items} />}</QueryView>
    </Screen>
  );
}

function PayeeLists({ payees }: { payees: Payee[] }): ReactNode {
  const [search, setSearch] = useState('');
  if (payees.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="No payees yet"
        message="People, meters, smartcards and phones appear here once you have paid them."
      />
    );
  }
  const squeeze = (text: string): string => foldText(text).replaceAll(' ', '');
  const found = payees.filter((payee) =>
    squeeze([payee.nickname, payee.name, detailOf(payee)].join('|')).includes(squeeze(search)),
  );
  return (
    <>
      <TextField
        label="Search"
        hidesLabel
        kind="search"
        placeholder="Name or number"
        value={search}
        onChange={setSearch}
      />
      {found.length === 0 && (
        <Text color="secondary" align="center">
          No payee matches that. Try part of a name or number.
        </Text>
      )}
      <PayeeList title="Saved" payees={found.filter(({ nickname }) => nickname)} />
      <PayeeList title="Recent" payees={found.filter(({ nickname }) => !nickname)} />
    </>
  );
}

function PayeeList({ title, payees }: { title: string; payees: Payee[] }): ReactNode {
  const navigator = useNavigator();
  const edit = useEditPayee();
  if (payees.length === 0) return null;
  return (
    <Section title={title}>
      <Card isList>
        {payees.map((payee) => (
          <Row key={payee.id} gap="none">
            <Stack grow>
              <ListRow
                leading={<PayeeAvatar payee={payee} />}
                title={titleOf(payee)}
                subtitle={detailOf(payee)}
                control={null}
                onPress={() => navigator.open(...formFor(payee))}
              />
            </Stack>
            <IconButton
              icon={payee.nickname ? Pencil : Star}
              size={18}
              color="secondary"
              label={`${payee.nickname ? 'Edit' : 'Save'} ${titleOf(payee)}`}
              onPress={() => edit(payee)}
            />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
