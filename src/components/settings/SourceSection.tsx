import Wifi from 'lucide-react-native/icons/wifi';

import { joinParts } from '@/i18n/format/text';
import { strings } from '@/i18n/strings';
import { useRootNavigation } from '@/navigation/routes';
import { useActiveProfile, useConnectionState } from '@/runtime/hooks';

import { Section } from '../controls/Card';
import { LinkRow } from '../controls/Row';
import { DiagnosticsRow } from '../diagnostics/DiagnosticsRow';

export function SourceSection() {
  const navigation = useRootNavigation();
  const profile = useActiveProfile();
  const { status, isDown } = useConnectionState();
  const statusText = isDown
    ? strings.connectionStatus.lostTitle
    : strings.connectionStatus.names[status];

  return (
    <Section>
      <LinkRow
        icon={Wifi}
        tone={isDown ? 'caution' : 'brand'}
        title={strings.connections.title}
        hint={joinParts([profile?.name, statusText])}
        onPress={() => navigation.navigate('Connections')}
      />
      <DiagnosticsRow />
    </Section>
  );
}
