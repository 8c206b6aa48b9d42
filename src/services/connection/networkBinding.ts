import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Implemented in `modules/android-system`. */
interface NetworkBindingModule {
  unbindProcess(): void;
}

/**
 * On Android, the `interface` option of react-native-tcp-socket binds the whole process to a
 * network and never unbinds it. Every later socket would use that network, and fail once it is gone.
 * Open sockets keep their network.
 */
export function resetNetworkBinding(): void {
  if (Platform.OS !== 'android') return;
  requireNativeModule<NetworkBindingModule>('NetworkBinding').unbindProcess();
}
