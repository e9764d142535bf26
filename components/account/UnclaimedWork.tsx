import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { colour } from '@/constants/tokens';
import type { Unclaimed } from '@/lib/records/unclaimed';
import { account, takeFreshSignIn } from '@/stores/account/account';
import { describeUnclaimed, offerToClaim, offerToDiscard } from '@/stores/account/unclaimed';
import { attempt } from '@/stores/app/failures';

/** Work on this device that has no account. It is offered once after a sign-in, and stays listed here. */
export function UnclaimedWork({ email }: { email: string }) {
  const [found, setFound] = useState<Unclaimed[]>([]);

  const offer = useCallback(
    async (work: Unclaimed) => {
      await offerToClaim(work, email);
      setFound(await account.findUnclaimed());
    },
    [email],
  );

  useFocusEffect(
    useCallback(() => {
      let inFront = true;
      void attempt(async () => {
        const unclaimed = await account.findUnclaimed();
        if (!inFront) return;
        setFound(unclaimed);
        if (takeFreshSignIn() && unclaimed[0]) await offer(unclaimed[0]);
      });
      return () => void (inFront = false);
    }, [offer]),
  );

  return found.map((work) => (
    <ListRow
      key={work.profileId}
      testID="unclaimed-work"
      icon="folder-open-outline"
      tint={colour.warning}
      title="Add earlier work"
      detail={describeUnclaimed(work)}
      onPress={() => offer(work)}
      trailing={
        <IconButton
          testID="discard-work"
          icon="close"
          label="Don't add it"
          onPress={() => offerToDiscard(work).then(account.findUnclaimed).then(setFound)}
        />
      }
    />
  ));
}
