import type { User } from '@naira/contract';
import { formatPhone, fullName } from '@naira/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { logOut } from '../../api';
import { Slot, useBadgeCount, useNavigator, useShortcuts } from '../../navigation';
import { useUser } from '../../state';
import {
  Avatar,
  Button,
  Card,
  Icon,
  IconTile,
  ListRow,
  Row,
  Screen,
  Section,
  Stack,
  StatusBadge,
  Text,
  useConfirm,
} from '../../ui';

const GROUPS = ['Money', 'Security', 'Help', 'Account'] as const;

/** The rows come from the features that own their screens. */
export function MeScreen(): ReactNode {
  const user = useUser();
  const { open } = useNavigator();
  const confirm = useConfirm();
  const rows = useShortcuts('meRows');
  const countOf = useBadgeCount();

  async function leave(): Promise<void> {
    const message =
      'This removes your details from this phone. You will need your password or passkey to sign in again.';
    if (!(await confirm({ title: 'Log out?', message, action: 'Log out', isDanger: true }))) return;
    // A browser keeps the address, and the next sign-in would open here.
    open('Home');
    await logOut();
  }

  if (!user) return null;
  return (
    <Screen title="Me" canRefresh>
      <Card onPress={() => open('Profile')}>
        <Row>
          <Avatar name={fullName(user)} size={56} />
          <Stack gap="xs" align="start" grow>
            <Text variant="heading">{fullName(user)}</Text>
            <Text variant="caption">{formatPhone(user.phone)}</Text>
            <KycBadge user={user} />
          </Stack>
          <Icon icon={ChevronRight} color="secondary" />
        </Row>
      </Card>
      {GROUPS.filter((group) => rows.some((row) => row.group === group)).map((group) => (
        <Section key={group} title={group}>
          <Card isList>
            {rows
              .filter((row) => row.group === group)
              .map(({ label, icon, to, badge }) => (
                <ListRow
                  key={label}
                  title={label}
                  subtitle={countOf(badge) > 0 ? `${countOf(badge)} new` : undefined}
                  leading={<IconTile icon={icon} size={32} />}
                  onPress={() => open(...to)}
                />
              ))}
          </Card>
        </Section>
      ))}
      <Slot name="meSections" props={{}} />
      <Button label="Log out" icon={LogOut} variant="danger" onPress={leave} />
    </Screen>
  );
}

function KycBadge({ user }: { user: User }): ReactNode {
  if (user.kycStatus === 'verified') return <StatusBadge label="Verified" tone="success" />;
  if (user.kycStatus === 'rejected') return <StatusBadge label="Not verified" tone="danger" />;
  return <StatusBadge label={user.kycSubmittedAt ? 'Being checked' : 'Not verified'} tone="pending" />;
}
