import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo's reachability check requests a Google address. Without it, isInternetReachable is always false on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  async function isOffline() {
    const { type } = await NetInfo.refresh();
    return type === 'none';
  }

  return { isOffline };
}
