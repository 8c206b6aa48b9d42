import Unplug from 'lucide-react-native/icons/unplug';

import { strings } from '@/i18n/strings';

import { Notice } from '../controls/Notice';

/** `hint` says what the loss means for the screen that shows the notice. */
export function ConnectionLostNotice({ hint }: { hint: string }) {
  return (
    <Notice icon={Unplug} tone="caution" title={strings.connectionStatus.lostTitle} hint={hint} />
  );
}
