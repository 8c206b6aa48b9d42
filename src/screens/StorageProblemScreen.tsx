import Database from 'lucide-react-native/icons/database';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { LaunchMessage } from '@/components/launch/LaunchMessage';
import { strings } from '@/i18n/strings';
import { useRuntime } from '@/runtime/hooks';

const text = strings.launch;

export function StorageProblemScreen() {
  const { stores, persistence } = useRuntime();
  const loadProblems = useStore(stores.storage, (state) => state.loadProblems);
  const explanations = loadProblems.map(({ collectionName, problem }) =>
    text.storageProblems[problem](text.collections[collectionName]),
  );
  const canRetry = loadProblems.some(({ problem }) => problem === 'readFailed');

  return (
    <LaunchMessage icon={Database} title={text.storageTitle} hint={explanations.join('\n\n')}>
      {canRetry && (
        <Button title={strings.common.tryAgain} onPress={() => void persistence.loadStores()} />
      )}
      <Button
        variant={canRetry ? 'plain' : 'primary'}
        title={text.continue}
        onPress={() => stores.storage.setState({ loadProblems: [] })}
      />
    </LaunchMessage>
  );
}
