import { DataGroup } from '../components/account/DataGroup.js';
import { DefaultsGroup } from '../components/account/DefaultsGroup.js';
import { ProfileCard } from '../components/account/ProfileCard.js';
import { SignInGroup } from '../components/account/SignInGroup.js';
import { Columns, PageFrame, Stack } from '../components/base/index.js';
import { AllCoHostsCard } from '../components/coHosts/AllCoHostsCard.js';
import { useFreshUser } from '../hooks/useAccount.js';
import { useLayout } from '../hooks/useLayout.js';

export default function SettingsScreen() {
  const { isWide } = useLayout();
  const user = useFreshUser();
  return (
    <PageFrame title="Settings">
      <Columns count={isWide ? 2 : 1} gap={isWide ? 16 : 10}>
        <Stack>
          <ProfileCard user={user} />
          <AllCoHostsCard />
          <DefaultsGroup user={user} />
        </Stack>
        <Stack>
          <SignInGroup user={user} />
          <DataGroup user={user} />
        </Stack>
      </Columns>
    </PageFrame>
  );
}
