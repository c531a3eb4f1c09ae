import NativeShareIntake from '../../../../specs/NativeShareIntakeAndroid';
import type { IncomingShares } from '../../shares';
import { borrowFile } from './outsideFile';
import type { Scratch } from './scratch';

/** Android's share menu. iOS has no such module, so no share ever waits there. */
export function createIncomingShares({ scratch }: { scratch: Scratch }): IncomingShares {
  return {
    async take() {
      const files = await NativeShareIntake?.takeShare();
      return files?.map(file => borrowFile(file, scratch)) ?? null;
    },
    subscribe(onShare) {
      const subscription = NativeShareIntake?.onShare(onShare);
      return () => subscription?.remove();
    },
  };
}
