import type { SupportThread } from '@toptan/contract/support';
import { supportListsKey, supportThreadKey } from '@/api/endpoints/support';
import { reload } from './reload';
import { serverData } from './server-data';

/** Shows a support thread as the server returned it after a write. */
export function keepThread(thread: SupportThread): void {
  serverData.setQueryData(supportThreadKey(thread.id), thread);
  reload(supportListsKey);
}
