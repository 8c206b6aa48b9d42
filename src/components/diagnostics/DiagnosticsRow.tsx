import Activity from 'lucide-react-native/icons/activity';

import { strings } from '@/i18n/strings';
import { useRootNavigation } from '@/navigation/routes';

import { LinkRow } from '../controls/Row';

export function DiagnosticsRow() {
  const navigation = useRootNavigation();
  return (
    <LinkRow
      icon={Activity}
      title={strings.diagnostics.title}
      hint={strings.diagnostics.hint}
      onPress={() => navigation.navigate('Diagnostics')}
    />
  );
}
