import { playScenario, type StateSetups } from '../support/fakeDevice';

export const LAUNCH_STATES: StateSetups = {
  disclaimer: (page) => page.getByText('I understand').waitFor(),

  async unreadableStorage(page) {
    await page.evaluate(() => {
      searoom.runtime.stores.storage.setState({
        loadProblems: [
          { collectionName: 'profiles', problem: 'damaged' },
          { collectionName: 'messages', problem: 'readFailed' },
        ],
      });
    });
    await page.getByText('Continue').waitFor();
  },

  async unexpectedError(page) {
    await playScenario(page, 1);
    await page.evaluate(() => {
      searoom.runtime.stores.device.setState({ isForeground: false });
      searoom.runtime.stores.traffic.setState({ targets: undefined });
    });
    await page.getByText('Something went wrong').waitFor();
  },
};
