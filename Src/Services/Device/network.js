import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export const network = {
  async getIsConnected() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected;
  },
  subscribe(onChange) {
    const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected));
    return () => subscription.remove();
  },
};
