import { useNavigation } from '@react-navigation/native';

import { projectTab } from '@/config/routes';
import { useAccount } from '@/hooks/useAccount';
import { redeemInvite } from '@/services/api/calls';

/** Redeems an invite and opens its project. Rejects with an `ApiError`. */
export function useJoin(): (code: string) => Promise<void> {
  const { api, workspace } = useAccount();
  const navigation = useNavigation();
  return async (code) => {
    const projectId = await redeemInvite(api, code);
    await workspace.refreshList();
    // An invite works once, so Back must not return to it.
    navigation.reset({ index: 1, routes: [{ name: 'Projects' }, { name: 'Project', params: projectTab(projectId) }] });
  };
}
